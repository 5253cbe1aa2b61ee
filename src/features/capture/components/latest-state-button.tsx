import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/touchable';
import type { PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import { useQuery } from '@/db/use-query';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { getStatePhotos } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface LatestStateButtonProps {
  state: CapturedState;
  /** The slot whose thumbnail the button shows. */
  slot: PhotoSlot;
  disabled: boolean;
}

export function LatestStateButton({ state, slot, disabled }: LatestStateButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const photo = useQuery(getStatePhotos, state.id)[slot];

  return (
    <Touchable
      aria-label={`Edit state ${state.position + 1}`}
      disabled={disabled}
      onPress={() => navigation.navigate('StateEditor', { stateId: state.id })}
    >
      {photo && (
        <PhotoThumbnail
          thumbnailPath={photo.thumbnailPath}
          className="border-border h-13 w-13 border"
        />
      )}
    </Touchable>
  );
}
