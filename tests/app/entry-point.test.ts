import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/platform/device/create-device-services';

import '../../index';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('@/app/app', () => ({ App: () => null }));
jest.mock('@/platform/device/create-device-services', () => ({ createDeviceServices: jest.fn() }));

it('creates the services for each mount, so that each Android activity opens its launch file', () => {
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
  render(createElement(RootComponent)).unmount();

  render(createElement(RootComponent));

  expect(createDeviceServices).toHaveBeenCalledTimes(2);
});
