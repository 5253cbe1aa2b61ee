import { use, type ComponentPropsWithRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type Role } from 'react-native';

import { AppServicesContext } from '@/db/app-services';
import { mergeClassNames } from '@/theme/merge-class-names';

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

export interface TouchableProps extends ComponentPropsWithRef<typeof Pressable> {
  /** Disables the control without dimming it, for a lock so short that dimming would flicker. */
  isLocked?: boolean;
}

/** The base of every control: a role, pressed and disabled styles, and the selection haptic. */
export function Touchable({
  role = 'button',
  disabled,
  isLocked,
  className,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // Null on the database failure screen.
  const services = use(AppServicesContext);

  function handlePress(event: GestureResponderEvent): void {
    if (SELECTION_ROLES.includes(role)) {
      services?.haptics.playHaptic('selection');
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled || isLocked}
      className={mergeClassNames('active:opacity-60', disabled && 'opacity-40', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
