import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/theme/color-scheme';

interface SpinnerProps {
  tone?: 'accent' | 'white';
  size?: 'small' | 'large';
}

export function Spinner({ tone = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  const colors = useThemeColors();

  return <ActivityIndicator aria-hidden color={colors[tone]} size={size} />;
}
