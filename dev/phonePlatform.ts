import { createDeviceServices } from '@/services/device/deviceServices';
import { reloadAppAsync } from 'expo';
import { Fragment } from 'react';

import type { DevPlatform } from './platform';

export const platform: DevPlatform = {
  services: createDeviceServices(),
  launchOptions: {},
  Frame: Fragment,
  reloadApp: () => reloadAppAsync(),
};
