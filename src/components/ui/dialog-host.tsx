import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { clearDialog, useDialogStore, type DialogRequest } from '@/components/ui/dialog';
import { useModalRegistration } from '@/components/ui/modal-stack';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';

// The text and the buttons scroll separately, so that long text never hides the buttons.
const MAX_BUTTONS_HEIGHT_FRACTION = 0.45;
const SCREEN_MARGIN_PX = 8;

export function DialogHost(): ReactElement | null {
  const request = useDialogStore(state => state.request);
  // The store outlives the component tree, so a remounted app starts without a stale dialog.
  useLayoutEffect(() => clearDialog(), []);

  return request && <Dialog {...request} />;
}

function Dialog({
  title,
  message,
  buttons,
  cancelLabel = 'Cancel',
  onCancel
}: DialogRequest): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = windowHeight - 2 * (Math.max(insets.top, insets.bottom) + SCREEN_MARGIN_PX);
  const isGuarded = useDoubleTapGuard(title);
  useModalRegistration();
  useAnnouncement(`${title} ${message}`);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // `AlertDialog.Content` keeps its first `onOpenChange`, so this reads the current request.
  function cancelCurrentRequest(): void {
    useDialogStore.getState().request?.onCancel();
  }

  return (
    <AlertDialog.Root
      open
      onOpenChange={cancelCurrentRequest}
      className="absolute top-0 right-0 bottom-0 left-0 items-center justify-center px-4"
    >
      <Scrim />
      <AlertDialog.Content
        className="max-w-dialog border-border bg-card w-full overflow-hidden rounded-xl border"
        style={{ maxHeight }}
      >
        <ScrollView
          className="grow-0"
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2 px-5 pt-5 pb-2"
        >
          <AlertDialog.Title asChild>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </AlertDialog.Title>
          <AlertDialog.Description asChild>
            <Text tone="muted">{message}</Text>
          </AlertDialog.Description>
        </ScrollView>
        <ScrollView
          style={{
            flexGrow: 0,
            flexShrink: 0,
            maxHeight: windowHeight * MAX_BUTTONS_HEIGHT_FRACTION
          }}
          alwaysBounceVertical={false}
          contentContainerClassName="gap-2 px-5 pt-3 pb-5"
        >
          {buttons.map(button => (
            <Button
              key={button.label}
              size="small"
              variant="tonal"
              isLocked={isGuarded && button.variant === 'danger'}
              {...button}
            />
          ))}
          <Button label={cancelLabel} size="small" variant="secondary" onPress={onCancel} />
        </ScrollView>
      </AlertDialog.Content>
    </AlertDialog.Root>
  );
}
