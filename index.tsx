import { registerRootComponent } from 'expo';
import { useState, type ReactElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/platform/device/create-device-services';

function DeviceApp(): ReactElement {
  // Android keeps the JavaScript runtime between activities, and each has its own launch file.
  const [services] = useState(createDeviceServices);

  return <App services={services} />;
}

registerRootComponent(DeviceApp);
