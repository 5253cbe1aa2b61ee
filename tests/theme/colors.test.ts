import { THEME_COLORS, type ThemeColors } from '@/theme/colors';

type Token = keyof ThemeColors;

const TEXT_TOKENS: Token[] = [
  'foreground',
  'muted-foreground',
  'accent',
  'danger',
  'success',
  'warning'
];
const SURFACE_TOKENS: Token[] = ['background', 'card', 'muted', 'accent-surface'];
const TEXT_ON_SURFACE: [Token, Token][] = [
  ...TEXT_TOKENS.flatMap(text => SURFACE_TOKENS.map((surface): [Token, Token] => [text, surface])),
  ['white', 'primary'],
  ['danger', 'danger-surface'],
  ['foreground', 'raised']
];

function calculateRelativeLuminance(hexColor: string) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), byte => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function calculateContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s scheme', colorScheme => {
  const colors = THEME_COLORS[colorScheme];

  it.each(TEXT_ON_SURFACE)('gives %s text on %s a contrast of 4.5:1', (text, surface) => {
    expect(calculateContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
