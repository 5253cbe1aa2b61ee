const TEXT_SELECTOR = '[dir="auto"], span, input, textarea';

/** A node of React's internal tree, the only place where the font scaling props reach a browser. */
interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  type: { name?: string } | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

interface TextElement {
  element: Element;
  maxFontScale: number;
}

function getOwnMaxFontScale({ type, memoizedProps }: Fiber): number | undefined {
  // The native header's title ignores the system text size.
  const isFixedSize = memoizedProps?.allowFontScaling === false || type?.name === 'HeaderTitle';
  return isFixedSize ? 1 : memoizedProps?.maxFontSizeMultiplier;
}

function listDescendants(parent: Fiber, inheritedMaxFontScale: number): TextElement[] {
  const textElements: TextElement[] = [];
  for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
    const maxFontScale = getOwnMaxFontScale(fiber) ?? inheritedMaxFontScale;
    if (fiber.stateNode instanceof Element && fiber.stateNode.matches(TEXT_SELECTOR)) {
      textElements.push({ element: fiber.stateNode, maxFontScale });
    }
    textElements.push(...listDescendants(fiber, maxFontScale));
  }
  return textElements;
}

/** Returns the element of each mounted `Text` and `TextInput`, with its limit on the font scale. */
export function listTextElements(): TextElement[] {
  return Object.entries(document.getElementById('root') ?? {})
    .filter(([key]) => key.startsWith('__reactContainer'))
    .flatMap(([, rootFiber]) => listDescendants(rootFiber.stateNode.current, Infinity));
}
