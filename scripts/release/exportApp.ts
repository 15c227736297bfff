import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(?:dev|test|e2e|scripts)\/|node_modules\/(?:leaflet|react-native-web)\//;
/** Hermes ships no compiler for Linux on Arm. */
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function assertProductionSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  // Guards the check itself against a change in how source maps spell paths.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`${sourceMapPath} does not list src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
}

/** Exports the production entry, and throws if any development code got into it. */
export function exportApp(
  platforms: readonly ('ios' | 'android')[],
  outputDirectory: string,
): void {
  const options = [
    ...platforms.map((platform) => `--platform ${platform}`),
    `--source-maps --output-dir ${outputDirectory}`,
    HAS_BYTECODE_COMPILER ? '' : '--no-bytecode',
  ];
  runCommand(`npx expo export ${options.join(' ')}`);

  const sourceMapPaths = listFiles(outputDirectory).filter((filePath) => filePath.endsWith('.map'));
  if (sourceMapPaths.length !== platforms.length) {
    throw new Error(`Expected ${platforms.length} source maps, found ${sourceMapPaths.length}`);
  }
  sourceMapPaths.forEach(assertProductionSources);
}
