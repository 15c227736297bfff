// A config plugin that signs Android releases and makes both platforms run checkNativeBuild.ts.
import {
  CodeGenerator,
  type ConfigPlugin,
  withAppBuildGradle,
  withXcodeProject,
} from 'expo/config-plugins';

import { SIGNING_VARIABLES } from './buildEnvironment';

const NODE_ARGUMENTS = ['--import', 'tsx', 'scripts/release/checkNativeBuild.ts'];

// Gradle reads the variables when it builds, so that no secret is written to the project.
const GRADLE_SCRIPT = `
android {
    signingConfigs {
        release {
            def keystorePath = System.getenv('${SIGNING_VARIABLES.storeFile}')
            storeFile = keystorePath ? new File(projectRoot).toPath().resolve(keystorePath).toFile() : null
            storePassword = System.getenv('${SIGNING_VARIABLES.storePassword}')
            keyAlias = System.getenv('${SIGNING_VARIABLES.keyAlias}')
            keyPassword = System.getenv('${SIGNING_VARIABLES.keyPassword}')
        }
    }
}

def checkReleaseInputs = tasks.register('checkReleaseInputs', Exec) {
    workingDir projectRoot
    commandLine(${JSON.stringify(['node', ...NODE_ARGUMENTS, 'android'])})
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    dependsOn checkReleaseInputs
}

// This task tracks only source files, so it would keep the data of an earlier build.
tasks.matching { it.name == 'createBundleReleaseJsAndAssets' }.configureEach {
    inputs.dir("$projectRoot/assets/data")
}
`;

const RELEASE_SIGNING_PATTERN = /(buildTypes \{.*?release \{[^}]*?signingConfigs\.)\w+/s;

const XCODE_PHASE_NAME = 'Check release inputs';
const XCODE_SCRIPT = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  'cd "$PROJECT_DIR/.."',
  '. ios/.xcode.env',
  'if [ -f ios/.xcode.env.local ]; then . ios/.xcode.env.local; fi',
  `"$NODE_BINARY" ${NODE_ARGUMENTS.join(' ')} ios`,
  // The project file stores line breaks escaped.
].join('\\n');

const withAndroidRelease: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    if (!RELEASE_SIGNING_PATTERN.test(contents)) {
      throw new Error('app/build.gradle has no release signingConfig to replace');
    }
    gradleConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'varsko-release',
      src: contents.replace(RELEASE_SIGNING_PATTERN, '$1release'),
      newSrc: GRADLE_SCRIPT.trim(),
      anchor: /^def projectRoot = /,
      offset: 1,
      comment: '//',
    }).contents;
    return gradleConfig;
  });

const withIosRelease: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const phaseType = 'PBXShellScriptBuildPhase';
    if (!project.pbxItemByComment(XCODE_PHASE_NAME, phaseType)) {
      project.addBuildPhase([], phaseType, XCODE_PHASE_NAME, project.getFirstTarget().uuid, {
        shellPath: '/bin/sh',
        shellScript: XCODE_SCRIPT,
        alwaysOutOfDate: true,
      });
    }
    return projectConfig;
  });

const withReleaseBuild: ConfigPlugin = (config) => withIosRelease(withAndroidRelease(config));

export default withReleaseBuild;
