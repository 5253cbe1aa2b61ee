import { act } from '@testing-library/react-native';

import type { TestAppServices } from '@tests/support/create-test-app-services';
import { advanceTime, pressButton } from '@tests/support/user-actions';

/** Long enough for a task that yields to the event loop after each photo. */
export const TASK_DURATION_MS = 200;

export async function pressAndWait(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(TASK_DURATION_MS);
}

export async function pickProjectFile(
  { filePicker }: TestAppServices,
  bytes: Uint8Array,
  buttonName = 'Import file'
) {
  filePicker.queueSelection({ name: 'Desk radio.putback', bytes });
  await pressAndWait(buttonName);
}

/** Suspends the next task at its first photo. Returns a function that resumes it. */
export function suspendNextTask({ crypto }: TestAppServices) {
  const { computeSha256 } = crypto;
  let resolveSuspension = () => {};
  const suspension = new Promise<void>(resolve => (resolveSuspension = resolve));
  crypto.computeSha256 = bytes => suspension.then(() => computeSha256(bytes));

  return async function resumeTask() {
    await act(async () => resolveSuspension());
    await advanceTime(TASK_DURATION_MS);
  };
}
