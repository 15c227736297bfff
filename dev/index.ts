import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';
import type { DevPlatform } from './platform';

/* eslint-disable @typescript-eslint/no-require-imports -- each module fails on the other platform */
const { platform }: { platform: DevPlatform } =
  Platform.OS === 'web' ? require('./browser/browserPlatform') : require('./phonePlatform');
/* eslint-enable @typescript-eslint/no-require-imports */

const whenCreated = createDevEnvironment(platform);

// The task must be defined while the bundle loads, which is before the runtime exists.
platform.services.background.defineTask(async () => (await whenCreated).runBackgroundCheck());

registerRootComponent(() => createElement(DevApp, { Frame: platform.Frame, whenCreated }));
