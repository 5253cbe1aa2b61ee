import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { DEFAULT_MAX_FONT_SCALE } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

const getTextClassName = cva('', {
  variants: {
    variant: {
      display: 'text-display font-bold',
      title: 'text-title font-semibold',
      heading: 'text-heading font-semibold',
      large: 'text-large font-semibold',
      body: 'text-body font-normal',
      bodyStrong: 'text-body font-semibold',
      small: 'text-small font-normal',
      label: 'text-small font-semibold',
      caption: 'text-caption font-medium',
      overline: 'text-caption font-medium tracking-[0.6px] uppercase'
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      accent: 'text-accent',
      danger: 'text-danger',
      success: 'text-success',
      warning: 'text-warning',
      white: 'text-white'
    }
  },
  defaultVariants: { variant: 'body', tone: 'default' }
});

type TextVariants = VariantProps<typeof getTextClassName>;

// Like the system's own text styles, a larger style grows less.
const MAX_FONT_SCALES: Partial<Record<NonNullable<TextVariants['variant']>, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
  large: 1.8
};

export type Tone = NonNullable<TextVariants['tone']>;

interface TextProps extends NativeTextProps, TextVariants {
  /** Gives every digit the same width, so that a timer does not shift as it counts. */
  isTabular?: boolean;
  /** Can only lower the limit of `variant`. */
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant,
  tone,
  isTabular,
  maxFontSizeMultiplier = DEFAULT_MAX_FONT_SCALE,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const variantMaxFontScale = MAX_FONT_SCALES[variant ?? 'body'] ?? DEFAULT_MAX_FONT_SCALE;

  return (
    <NativeText
      className={mergeClassNames(getTextClassName({ variant, tone }), className)}
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, variantMaxFontScale)}
      style={isTabular ? [styles.tabular, style] : style}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
