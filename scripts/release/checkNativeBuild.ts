// Run by Gradle and Xcode in a release build, with the platform as its argument.
import { openDataDirectory } from '../data/dataFiles';
import { runScript } from '../runScript';
import { assertAndroidSigning, assertXcodeVersion } from './buildEnvironment';
import { assertReleaseData } from './releaseData';

runScript(async () => {
  if (process.argv[2] === 'android') assertAndroidSigning(process.env);
  else assertXcodeVersion(process.env);
  await assertReleaseData(openDataDirectory());
});
