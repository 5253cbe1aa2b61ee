import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarAnchor } from '@/components/ui/snackbar-anchor';
import { mergeClassNames } from '@/theme/merge-class-names';

const COLUMN_CLASS_NAME = 'w-full max-w-content self-center';
// Leaves room below the focused field for its error or suggestions.
const FOCUSED_FIELD_MARGIN_PX = 72;

/** The gutters of a virtualised list inside a `Screen`. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

/** `LIST_CONTENT_STYLE` for a list in a `Screen` that `scrollsUnderHomeBar`. */
export function useInsetListContentStyle(): typeof LIST_CONTENT_STYLE {
  const insets = useSafeAreaInsets();
  return { ...LIST_CONTENT_STYLE, paddingBottom: LIST_CONTENT_STYLE.paddingBottom + insets.bottom };
}

function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return (
    <SnackbarAnchor
      className={mergeClassNames(COLUMN_CLASS_NAME, 'bg-background gap-3 px-4 py-3')}
      {...props}
    />
  );
}

interface ScreenProps {
  children: ReactNode;
  /** The main actions, fixed at the bottom. */
  footer?: ReactNode;
  /** Applied to the content column. */
  className?: string;
}

interface FixedScreenProps extends ScreenProps {
  /** Removes the column's maximum width on a tablet, for a photo or a viewfinder. */
  isFullWidth?: boolean;
  /** Pass false when no native header keeps the content below the status bar. */
  hasHeader?: boolean;
  /** For scrolling content without a footer, which must end with the bottom inset itself. */
  scrollsUnderHomeBar?: boolean;
}

/** A screen without gutters or scrolling of its own, for a list, a photo or a camera. */
export function Screen({
  children,
  footer,
  className,
  isFullWidth = false,
  hasHeader = true,
  scrollsUnderHomeBar = false
}: FixedScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="bg-background flex-1"
      style={{
        paddingTop: hasHeader ? 0 : insets.top,
        paddingBottom: scrollsUnderHomeBar ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right
      }}
    >
      <View className={mergeClassNames('flex-1', !isFullWidth && COLUMN_CLASS_NAME, className)}>
        {children}
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

/** A screen with gutters that scrolls. Its focused field and footer stay above the keyboard. */
export function ScrollScreen({ children, footer, className }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen isFullWidth scrollsUnderHomeBar={!footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN_PX}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View className={mergeClassNames(COLUMN_CLASS_NAME, 'grow px-4 pb-4', className)}>
          {children}
        </View>
        {!footer && <View style={{ height: insets.bottom }} />}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });
