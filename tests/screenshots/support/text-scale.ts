import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  type: { name?: string } | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Animations override the styles without changing what React rendered. */
function scaleTextElements(scale: number) {
  // react-native-web drops the font scaling props, so they exist only in the React tree.
  function getMaxScale(fiber: Fiber | null | undefined): number {
    if (!fiber) {
      return Infinity;
    }
    if (fiber.memoizedProps?.allowFontScaling === false || fiber.type?.name === 'HeaderTitle') {
      return 1;
    }
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? getMaxScale(fiber.return);
  }

  function getScaledStyle(element: Element) {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    const factor = Math.min(scale, getMaxScale(fiber));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${factor})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`
    };
  }

  const elements = Array.from(document.querySelectorAll('[dir="auto"], span, input, textarea'));
  // Nested text inherits its size, so every style is read before any is changed.
  const styles = elements.map(getScaledStyle);
  return elements.map((element, index) => element.animate(styles[index], { fill: 'forwards' }));
}

/**
 * Enlarges the mounted text as the system text size does, and returns a function that restores it.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function applyTextScale(page: Page, scale: number) {
  const animations = await page.evaluateHandle(scaleTextElements, scale);
  return () => animations.evaluate(items => items.forEach(animation => animation.cancel()));
}
