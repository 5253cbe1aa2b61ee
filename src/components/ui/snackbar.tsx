import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { announceMessage } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { useSnackbarAnchorHeight } from '@/components/ui/snackbar-anchor';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TaskProgress } from '@/lib/long-task';
import { calculateProgressPercent } from '@/lib/progress-percent';
import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';
import { DURATIONS_MS } from '@/theme/motion';
import { FLOATING_SHADOW } from '@/theme/shadows';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 10_000;
const BOTTOM_MARGIN_PX = 8;

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarRequest {
  message: string;
  action?: SnackbarAction;
}

const useSnackbarStore = create<{ request: SnackbarRequest | null }>(() => ({ request: null }));

/** Replaces the current snackbar, if any, and announces `message` to screen readers. */
export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ request: { message, action } });
  announceMessage(message);
}

/** For work that outlives its screen. Updates are not announced, because they are frequent. */
export function showProgressSnackbar(label: string, progress: TaskProgress): void {
  const percent = calculateProgressPercent(progress.completedCount, progress.totalCount);
  useSnackbarStore.setState({ request: { message: `${label} ${percent}%` } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ request: null });
}

/** Hides the snackbar only if it offers `action`. */
export function revokeSnackbarAction(action: SnackbarAction): void {
  if (useSnackbarStore.getState().request?.action === action) {
    hideSnackbar();
  }
}

export function SnackbarHost(): ReactElement | null {
  const request = useSnackbarStore(state => state.request);
  // The store outlives the component tree, so a remounted app starts without a stale snackbar.
  useLayoutEffect(() => hideSnackbar(), []);

  return request && <Snackbar request={request} />;
}

/** The content of a snackbar with an action, which takes the taps of whatever it covers. */
function ActionContent({ message, action }: Required<SnackbarRequest>): ReactElement {
  // The snackbar can appear over the button that caused it.
  const isGuarded = useDoubleTapGuard();

  function runAction(): void {
    hideSnackbar();
    action.onPress();
  }

  return (
    <>
      <Touchable
        accessibilityHint="Dismisses this message"
        isLocked={isGuarded}
        className="min-h-12 shrink grow basis-36 justify-center px-2 py-3"
        onPress={hideSnackbar}
      >
        <Text>{message}</Text>
      </Touchable>
      <Button
        label={action.label}
        variant="text"
        size="small"
        isLocked={isGuarded}
        onPress={runAction}
      />
    </>
  );
}

function Snackbar({ request }: { request: SnackbarRequest }): ReactElement {
  const { message, action } = request;
  const insets = useSafeAreaInsets();
  const inverseColorScheme = useScopedColorScheme() === 'dark' ? 'light' : 'dark';
  const anchorHeightPx = useSnackbarAnchorHeight();

  useEffect(() => {
    const timer = setTimeout(hideSnackbar, request.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return (
    <ColorSchemeScope colorScheme={inverseColorScheme}>
      <KeyboardStickyView
        testID="snackbar"
        offset={{ opened: insets.bottom }}
        pointerEvents={action ? 'box-none' : 'none'}
        style={[styles.container, { bottom: insets.bottom + anchorHeightPx + BOTTOM_MARGIN_PX }]}
      >
        <Animated.View entering={FadeIn.duration(DURATIONS_MS.enter)}>
          <View
            className="border-border bg-muted min-h-12 flex-row flex-wrap items-center justify-end rounded-md border px-2"
            style={FLOATING_SHADOW}
          >
            {action ? (
              <ActionContent message={message} action={action} />
            ) : (
              <Text className="grow basis-36 px-2 py-3">{message}</Text>
            )}
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </ColorSchemeScope>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 16
  }
});
