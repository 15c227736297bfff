import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createRuntime } from '@/services/runtime';

const runtime = createRuntime(createDeviceServices());

registerRootComponent(() => createElement(App, { runtime }));
