import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/platform/device/create-device-services';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
