import { Dimensions } from 'react-native';

import { usePreviewSettings } from './preview-settings';
import { listTextElements } from './text-elements';

const LARGE_FONT_SCALE = 2;

// An animation overrides a style without changing the attributes that React manages.
let styleOverrides: Animation[] = [];

function getFontScale(): number {
  return usePreviewSettings.getState().isLargeTextEnabled ? LARGE_FONT_SCALE : 1;
}

function scaleTextElements(): void {
  const fontScale = getFontScale();
  styleOverrides.forEach(override => override.cancel());

  // Nested text inherits its size, so every style is read before any is changed.
  const scaledStyles = (fontScale === 1 ? [] : listTextElements()).map(text => {
    const multiplier = Math.min(fontScale, text.maxFontScale);
    const { fontSize, lineHeight } = getComputedStyle(text.element);
    return {
      element: text.element,
      fontSize: `calc(${fontSize} * ${multiplier})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${multiplier})`
    };
  });
  styleOverrides = scaledStyles.map(({ element, ...style }) =>
    element.animate(style, { fill: 'forwards' })
  );
}

function applyFontScale(): void {
  scaleTextElements();
  // This makes react-native-web publish new dimensions.
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Stands in for the system text size, which react-native-web fixes at 1. */
export function simulateFontScale(): void {
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = getFontScale();
  });
  new MutationObserver(scaleTextElements).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class']
  });
  usePreviewSettings.subscribe(applyFontScale);
  applyFontScale();
}
