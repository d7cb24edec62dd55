import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceServices } from '@/lib/device/deviceServices';

registerRootComponent(() => createElement(App, { services: deviceServices }));
