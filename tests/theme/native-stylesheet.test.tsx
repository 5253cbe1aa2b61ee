import { execFileSync } from 'node:child_process';

import { act, render, screen } from '@testing-library/react-native';
import { styled } from 'nativewind';
import { processColor, StyleSheet, Text as NativeText } from 'react-native';
import { colorScheme as systemColorScheme } from 'react-native-css';
import { StyleCollection } from 'react-native-css/native';

import { ColorSchemeScope } from '@/theme/color-scheme';
import { THEME_COLORS } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/fonts';

// Metro applies this wrapper to React Native's components; Jest does not.
const Text = styled(NativeText, { className: 'style' });

// Tailwind registers a module loader hook, which Jest's module system does not support.
const stylesheetJson = execFileSync(
  process.execPath,
  [
    require.resolve('./compile-stylesheet.mjs'),
    ...Object.keys(THEME_COLORS.light).map(token => `bg-${token}`)
  ],
  { encoding: 'utf8' }
);

function getSampleStyle() {
  return StyleSheet.flatten(screen.getByText('Sample').props.style);
}

function resolveStyle(className: string) {
  render(<Text className={className}>Sample</Text>);
  return getSampleStyle();
}

beforeAll(() => StyleCollection.inject(JSON.parse(stylesheetJson)));

it('contains no invalid number or colour', () => {
  expect(stylesheetJson).not.toContain('NaN');
});

it('resolves spacing on a 4 px grid', () => {
  expect(resolveStyle('min-h-12 px-4')).toEqual({ minHeight: 48, paddingInline: 16 });
});

it.each([
  ['rounded-md', 12],
  ['rounded-lg', 16],
  ['rounded-xl', 20]
])('resolves %s to %i px', (className, borderRadius) => {
  expect(resolveStyle(className)).toEqual({ borderRadius });
});

it.each([
  ['text-display', 28, 35],
  ['text-title', 24, 30],
  ['text-body', 15, 21],
  ['text-small', 13, 18],
  ['text-caption', 12, 16]
])('resolves %s to %i px on a %i px line', (className, fontSize, lineHeight) => {
  expect(resolveStyle(className)).toEqual({ fontSize, lineHeight: expect.closeTo(lineHeight, 1) });
});

it.each(Object.entries(FONT_FAMILIES))('resolves font-%s to %s', (weight, fontFamily) => {
  expect(resolveStyle(`font-${weight}`)).toEqual({ fontFamily });
});

describe.each(['light', 'dark'] as const)('in the %s system scheme', colorScheme => {
  it.each(Object.entries(THEME_COLORS[colorScheme]))('resolves bg-%s to %s', (token, color) => {
    act(() => systemColorScheme.set(colorScheme));

    const { backgroundColor } = resolveStyle(`bg-${token}`);

    expect(processColor(backgroundColor)).toBe(processColor(color));
  });
});

it('resolves dark colours inside a dark scope while the system is light', () => {
  act(() => systemColorScheme.set('light'));

  render(
    <ColorSchemeScope colorScheme="dark">
      <Text className="bg-card">Sample</Text>
    </ColorSchemeScope>
  );

  expect(getSampleStyle()).toEqual({ backgroundColor: THEME_COLORS.dark.card });
});
