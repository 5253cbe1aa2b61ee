import { yieldToEventLoop } from '@/lib/long-task';

function setVisibilityState(value: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Moves `AppState` to `background` and, once the app has rendered that, back to `active`. */
export async function simulateAppSwitch(): Promise<void> {
  setVisibilityState('hidden');
  await yieldToEventLoop();
  setVisibilityState('visible');
  Reflect.deleteProperty(document, 'visibilityState');
}
