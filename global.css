@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'tailwindcss/utilities.css' source(none);
@import 'nativewind/theme';

@source './src';

/* Sizes are in px, because NativeWind resolves 1rem to 14px on the phone. */
@theme {
  --spacing: 4px;

  --container-*: initial;
  --container-dialog: 360px;
  --container-content: 680px;

  --radius-*: initial;
  --radius-xs: 4px;
  --radius-sm: 8px;
  --radius-md: 12px;
  --radius-lg: 16px;
  --radius-xl: 20px;
  --radius-full: 9999px;

  /* Each weight is a separate font face, so `font-semibold` selects a family. */
  --font-weight-*: initial;
  --font-normal: InstrumentSans_400Regular;
  --font-medium: InstrumentSans_500Medium;
  --font-semibold: InstrumentSans_600SemiBold;
  --font-bold: InstrumentSans_700Bold;

  /* Line heights are unitless, because NativeWind drops px values. */
  --text-*: initial;
  --text-display: 28px;
  --text-display--line-height: 1.25;
  --text-title: 24px;
  --text-title--line-height: 1.25;
  --text-heading: 19px;
  --text-heading--line-height: 1.3;
  --text-large: 17px;
  --text-large--line-height: 1.3;
  --text-body: 15px;
  --text-body--line-height: 1.4;
  --text-small: 13px;
  --text-small--line-height: 1.385;
  --text-caption: 12px;
  --text-caption--line-height: 1.334;

  /*
   * src/theme/colors.ts repeats the colours for native props. A colour that is declared in one
   * scheme only is inlined on the phone, where `ColorSchemeScope` cannot override it.
   */
  --color-*: initial;
  --color-background: #f4f3ef;
  --color-card: #ffffff;
  --color-muted: #eae8e2;
  --color-raised: #ffffff;
  --color-border: #d6d3cb;
  --color-foreground: #171a1a;
  --color-muted-foreground: #5c6160;
  --color-primary: #0a7570;
  --color-accent: #08665f;
  --color-accent-surface: #e1f2ef;
  --color-danger: #b4232f;
  --color-danger-surface: #fbe9e9;
  --color-success: #15693a;
  --color-warning: #85520a;

  /* Opacity modifiers compile to NaN on the phone, so each translucent colour is a token. */
  --color-white: #ffffff;
  --color-black: #000000;
  --color-recording: #e5322d;
  --color-scrim: #00000099;
  --color-overlay: #000000b8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #151817;
    --color-card: #202423;
    --color-muted: #2c3130;
    --color-raised: #474e4c;
    --color-border: #393f3e;
    --color-foreground: #eef0ed;
    --color-muted-foreground: #a0a7a4;
    --color-primary: #0b807a;
    --color-accent: #4fd6c8;
    --color-accent-surface: #15302e;
    --color-danger: #ff8088;
    --color-danger-surface: #3a2224;
    --color-success: #52cf84;
    --color-warning: #f2b04b;
  }
}
