import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { mergeClassNames } from '@/theme/merge-class-names';

interface FooterButtonProps extends ComponentProps<typeof Button> {
  /** Ignores presses without dimming the button, which would flash at each step. */
  isLocked: boolean;
}

export function FooterButton({ isLocked, className, ...props }: FooterButtonProps): ReactElement {
  return (
    <Button
      {...props}
      disabled={isLocked}
      className={mergeClassNames(isLocked && 'opacity-100', className)}
    />
  );
}
