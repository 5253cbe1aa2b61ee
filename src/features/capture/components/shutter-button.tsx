import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

interface ShutterButtonProps {
  disabled: boolean;
  /** Turns the button into the timer's stop button. */
  isCountingDown?: boolean;
  onPress: () => void;
}

export function ShutterButton({
  disabled,
  isCountingDown = false,
  onPress
}: ShutterButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={isCountingDown ? 'Cancel timer' : 'Shutter'}
      disabled={disabled}
      className="h-19 w-19 items-center justify-center rounded-full border-4 border-white"
      onPress={() => onPress()}
    >
      <View
        className={
          isCountingDown ? 'h-7 w-7 rounded-xs bg-white' : 'h-15 w-15 rounded-full bg-white'
        }
      />
    </Touchable>
  );
}
