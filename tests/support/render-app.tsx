import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/app';
import * as dataStore from '@/db/data-store';
import type { RootStackParamList, ScreenProps } from '@/navigation/root-stack';

import type { TestAppServices } from './create-test-app-services';
import {
  createTestServices,
  relaunchServices,
  type RelaunchOptions,
  type TestServices
} from './create-test-services';
import { advanceTime, enableFakeTimers } from './user-actions';

type RouteName = keyof RootStackParamList;

function getNavigation(): ScreenProps<'Projects'>['navigation'] {
  return screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === 'Projects' && props.navigation && props.screen
  ).props.navigation;
}

class RenderedApp {
  /** Its `store` is the app's own, so a commit inside `act` refreshes the screen. */
  readonly services: TestAppServices;

  constructor(services: TestAppServices) {
    this.services = services;
  }

  async openScreen<TName extends RouteName>(name: TName, params?: RootStackParamList[TName]) {
    act(() => getNavigation().dispatch({ type: 'PUSH', payload: { name, params } }));
    await advanceTime(0);
  }

  /** Acts as the native header's back button. */
  async goBack() {
    act(() => getNavigation().dispatch({ type: 'GO_BACK', source: this.getRoute().key }));
    await advanceTime(0);
  }

  getRoute() {
    const { routes, index } = getNavigation().getState();

    return routes[index];
  }

  /** The native header draws its title, so no text query finds it. */
  getHeaderTitle(): string | undefined {
    return screen.UNSAFE_root.findAll(
      node => String(node.type) === 'RNSScreenStackHeaderConfig'
    ).at(-1)?.props.title;
  }

  /** The background ends a recording and the iOS audio session, as on a phone. */
  async setAppState(state: AppStateStatus) {
    act(() => Reflect.get(AppState, 'emitChange')(state));
    if (state === 'background') {
      this.services.camera.stopRecording();
      this.services.volume.isAudioSessionActive = false;
    }
    await advanceTime(0);
  }

  async pressVolumeKey(key: 'up' | 'down') {
    act(() => this.services.volume.pressKey(key));
    await advanceTime(0);
  }

  /** Kills the app, so that its cleanup code saves nothing, and launches it on the same storage. */
  relaunch(options?: RelaunchOptions) {
    const nextServices = relaunchServices(this.services, options);
    screen.unmount();
    AppState.currentState = 'active';

    return launchApp(nextServices);
  }
}

async function launchApp(services: TestServices): Promise<RenderedApp> {
  const openDataStore = jest.spyOn(dataStore, 'openDataStore').mockClear();
  render(<App services={services} />);
  // The first interval loads the fonts and the second runs the startup tasks.
  await advanceTime(100);

  return new RenderedApp({ ...services, store: openDataStore.mock.results[0].value });
}

/**
 * Launches the whole app on `services` and enables fake timers. From then on, pass time with
 * `advanceTime`, `findBy` or `waitFor`.
 */
export function renderApp(services = createTestServices(), { isFirstLaunch = false } = {}) {
  if (!isFirstLaunch) {
    services.keyValueStorage.values.set('hasAcceptedSafetyNotice', true);
  }
  enableFakeTimers();

  return launchApp(services);
}
