import BottomSheet, { type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/ui/announcement';
import { IconButton } from '@/components/ui/icon-button';
import { useModalRegistration } from '@/components/ui/modal-stack';
import { ScreenPortal } from '@/components/ui/screen-portal';
import { Scrim } from '@/components/ui/scrim';
import { SheetFooterHost, SheetIdContext } from '@/components/ui/sheet-footer';
import { SheetScrollView } from '@/components/ui/sheet-scroll-view';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/theme/color-scheme';
import { DURATIONS_MS, SPRINGS } from '@/theme/motion';
import { useReduceMotion } from '@/theme/use-reduce-motion';

const TOP_MARGIN_PX = 12;

interface SheetContentProps {
  title: string;
  /**
   * Called for the Close button, the scrim, a downward swipe and Android Back. Without it, only
   * the sheet's own content can close it.
   */
  onClose?: () => void;
  /** Pass false when `onClose` may leave the sheet open, for example to ask about unsaved text. */
  canSwipeToClose?: boolean;
  /** Called once, when the opening animation ends. Focus an input here, not with `autoFocus`. */
  onOpened?: () => void;
  /**
   * Mounted only while the sheet is open. Keep an input's state inside `children`: state from
   * outside arrives one render late, which moves the cursor.
   */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  ...props
}: SheetContentProps & { isOpen: boolean }): ReactElement | null {
  const isScreenFocused = useIsFocused();

  if (!isOpen || !isScreenFocused) {
    return null;
  }

  return (
    <ScreenPortal>
      <SheetContent {...props} />
    </ScreenPortal>
  );
}

function SheetContent({
  title,
  onClose,
  canSwipeToClose = true,
  onOpened,
  children
}: SheetContentProps): ReactElement {
  const sheetId = useId();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const isCovered = useModalRegistration();
  const hasOpenedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useAnnouncement(title);

  // A new function identity would remount the footer.
  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <SheetFooterHost {...props} onHeightChange={setFooterHeight} />
    ),
    []
  );

  function handleIndexChange(snapIndex: number): void {
    if (snapIndex >= 0 && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      onOpened?.();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    onClose?.();
    return onClose !== undefined;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <SheetIdContext value={sheetId}>
      <Scrim onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        exiting={isMotionReduced ? undefined : SlideOutDown.duration(DURATIONS_MS.exit)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <View pointerEvents="box-none" className="max-w-content w-full flex-1 self-center">
          <BottomSheet
            // VoiceOver reads an accessible sheet as a single element.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animateOnMount={!isMotionReduced}
            animationConfigs={SPRINGS.surface}
            topInset={insets.top + TOP_MARGIN_PX}
            enablePanDownToClose={canSwipeToClose && onClose !== undefined}
            keyboardBlurBehavior="restore"
            onChange={handleIndexChange}
            onClose={onClose}
            handleComponent={SheetHandle}
            footerComponent={renderFooter}
            backgroundComponent={null}
            style={[styles.sheet, { backgroundColor: colors.card }]}
          >
            <SheetScrollView>
              <View className="min-h-12 flex-row items-center pr-1 pl-4">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
              </View>
              <View className="gap-4 px-4 pt-1 pb-3">{children}</View>
              <View style={{ height: footerHeight }} />
            </SheetScrollView>
          </BottomSheet>
        </View>
      </Animated.View>
    </SheetIdContext>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pt-2 pb-1">
      <View className="bg-border h-1 w-9 rounded-full" />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 }
});
