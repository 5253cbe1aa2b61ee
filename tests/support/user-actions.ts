import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

type Role = Parameters<typeof screen.getByRole>[0];

const RENDER_INTERVAL_MS = 50;
const MAX_RENDER_COUNT = 40;

/** Fakes the clock and the timers until the test ends. Promises still settle by themselves. */
export function enableFakeTimers() {
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate']
  });
}

/** Advances the fake clock in several parts, so that React renders and runs effects in between. */
export async function advanceTime(durationMs: number) {
  const intervalMs = Math.max(RENDER_INTERVAL_MS, Math.ceil(durationMs / MAX_RENDER_COUNT));
  let remainingMs = durationMs;
  do {
    const elapsedMs = Math.min(intervalMs, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
    remainingMs -= elapsedMs;
  } while (remainingMs > 0);
}

/**
 * Waits for an enabled control, presses it and settles the promises that follow. Of several
 * matches it takes the last, which is the one in the top sheet, menu or dialog.
 */
export async function pressControl(role: Role, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

export async function selectMenuItem(menuLabel: string, itemLabel: string) {
  await pressButton(menuLabel);
  await pressControl('menuitem', itemLabel);
}
