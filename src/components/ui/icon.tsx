import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/components/ui/text';
import { useThemeColors } from '@/theme/color-scheme';
import type { ThemeColors } from '@/theme/colors';

const COLOR_TOKENS: Record<Tone, keyof ThemeColors> = {
  default: 'foreground',
  muted: 'muted-foreground',
  accent: 'accent',
  danger: 'danger',
  success: 'success',
  warning: 'warning',
  white: 'white'
};

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, tone = 'default', size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View aria-hidden>
      <Glyph color={colors[COLOR_TOKENS[tone]]} size={size} />
    </View>
  );
}
