import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useAppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { PhotoCamera } from '@/features/capture/components/photo-camera';
import { ShutterStatus } from '@/features/capture/components/shutter-status';
import { useCamera } from '@/features/capture/hooks/use-camera';
import { useShotSaver } from '@/features/capture/hooks/use-shot-saver';
import { getSlotDestination } from '@/features/capture/shot-destination.repository';
import { takePendingShot } from '@/features/capture/shot-file.service';
import { getSlotColumn, SLOT_LABELS } from '@/features/states/photo-slots';
import { findState } from '@/features/states/state.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useDeferRemovalWhile } from '@/navigation/use-defer-removal-while';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

// The camera cannot switch to a macro lens.
const CLOSE_UP_HINT = 'For a sharp close-up, move back and zoom in';

const HINTS: Record<PhotoSlot, string> = {
  primary: 'This shot replaces the primary photo',
  detail1: CLOSE_UP_HINT,
  detail2: CLOSE_UP_HINT,
  tray: 'Lay the parts out so that each one shows'
};

export function SlotCaptureScreen({ route, navigation }: ScreenProps<'SlotCapture'>): ReactElement {
  const { stateId, slot } = route.params;
  const services = useAppServices();
  const camera = useCamera();
  const saveShot = useShotSaver();
  const state = useQuery(findState, stateId);
  useRemoveScreenWhen(state === undefined);

  const capture = useAsyncAction(async () => {
    const destination = getSlotDestination(services.store.database, stateId);
    const shot = await takePendingShot(services, camera.getHandle(), destination);
    const target = { stateId, slot, replacedPhotoId: state?.[getSlotColumn(slot)] };
    if ((await saveShot(shot, target)) === null) {
      return;
    }
    services.haptics.playHaptic('commit');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  useDeferRemovalWhile(capture.isRunning);

  return (
    <PhotoCamera
      camera={camera}
      title={`${SLOT_LABELS[slot]} photo`}
      hint={HINTS[slot]}
      onShutter={capture.run}
    >
      <ShutterStatus isSaving={capture.isRunning} />
    </PhotoCamera>
  );
}
