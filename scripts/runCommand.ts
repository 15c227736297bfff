import { execSync } from 'node:child_process';

/** Runs a fixed command line with its output shown, and throws if it fails. */
export function runCommand(commandLine: string): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync(commandLine, { stdio: 'inherit', env });
}
