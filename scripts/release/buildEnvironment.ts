import path from 'node:path';

type Environment = Readonly<Record<string, string | undefined>>;

/** The environment variable behind each property of Gradle's signing configuration. */
export const SIGNING_VARIABLES = {
  storeFile: 'ANDROID_KEYSTORE_PATH',
  storePassword: 'ANDROID_KEYSTORE_PASSWORD',
  keyAlias: 'ANDROID_KEY_ALIAS',
  keyPassword: 'ANDROID_KEY_PASSWORD',
};

/** Xcode 27.0, in the form of `XCODE_VERSION_ACTUAL`. */
const FIRST_UNSUPPORTED_XCODE_VERSION = 2700;

export function assertAndroidSigning(environment: Environment): void {
  const missingNames = Object.values(SIGNING_VARIABLES).filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A release build needs ${missingNames.join(', ')}. See docs/releasing.md.`);
  }
  const keystoreName = path.basename(environment[SIGNING_VARIABLES.storeFile] ?? '');
  const keyAlias = environment[SIGNING_VARIABLES.keyAlias]?.toLowerCase();
  if (keystoreName === 'debug.keystore' || keyAlias === 'androiddebugkey') {
    throw new Error(
      `A release must not use the debug key: keystore=${keystoreName}, alias=${keyAlias}`,
    );
  }
}

export function assertXcodeVersion({ XCODE_VERSION_ACTUAL: version }: Environment): void {
  if (Number(version) >= FIRST_UNSUPPORTED_XCODE_VERSION) {
    throw new Error(
      `Built with XCODE_VERSION_ACTUAL=${version}, the app would crash at launch. Use Xcode 26; see docs/releasing.md.`,
    );
  }
}
