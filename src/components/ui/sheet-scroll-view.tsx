import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

// Keeps the input's label visible.
const INPUT_TOP_MARGIN_PX = 48;

/** Scrolls the focused input to the top, where neither the keyboard nor the footer covers it. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - INPUT_TOP_MARGIN_PX) })
      );
    }
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', handleKeyboardShow);
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} onFocus={scrollToFocusedInput}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
