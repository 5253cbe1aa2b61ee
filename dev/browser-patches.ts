import { TextInput } from 'react-native';

const LONG_PRESS_DURATION_MS = 400;

/** The bottom sheet's input calls this on blur, and react-native-web does not implement it. */
function addFocusedInputGetter(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField()
  });
}

/** Without this, the browser starts to scroll and cancels a drag that follows a long press. */
function preventScrollAfterLongPress(): void {
  let touchStartTimeMs = 0;
  document.addEventListener('touchstart', event => {
    touchStartTimeMs = event.timeStamp;
  });
  document.addEventListener(
    'touchmove',
    event => {
      // The event is no longer cancelable once the browser scrolls.
      if (event.cancelable && event.timeStamp - touchStartTimeMs >= LONG_PRESS_DURATION_MS) {
        event.preventDefault();
      }
    },
    { passive: false }
  );
}

export function applyBrowserPatches(): void {
  addFocusedInputGetter();
  preventScrollAfterLongPress();
}
