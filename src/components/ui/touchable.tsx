import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Pressable } from 'react-native';

import { mergeClassNames } from '@/theme/merge-class-names';

export type TouchableProps = ComponentPropsWithRef<typeof Pressable>;

/** The base of every control: a button role, and pressed and disabled feedback. */
export function Touchable({ className, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClassNames('active:opacity-60', disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
