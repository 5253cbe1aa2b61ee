import { AppState, type AppStateStatus } from 'react-native';

import type { TestAppServices } from '@tests/support/create-test-app-services';

jest.mock('react-native/Libraries/AppState/AppState', () =>
  jest.requireActual('@tests/support/jest/app-state-mock')
);

const DECODER_OPERATIONS = ['openPlayer', 'generateFrames'];

export function setAppState(state: AppStateStatus) {
  Reflect.get(AppState, 'emitChange')(state);
}

function failDecodingInBackground({ storage }: TestAppServices) {
  storage.addCallListener(({ operation }) => {
    if (DECODER_OPERATIONS.includes(operation) && AppState.currentState === 'background') {
      throw new Error(`${operation} has no decoder in the background`);
    }
  });
}

/** Starts `operation` in the background and returns to the app a minute later. Needs fake timers. */
export async function runAcrossAppSwitch<TResult>(
  services: TestAppServices,
  operation: () => TResult
) {
  failDecodingInBackground(services);
  setAppState('background');
  const result = operation();
  await jest.advanceTimersByTimeAsync(60_000);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  return result;
}
