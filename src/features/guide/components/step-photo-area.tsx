import { compact } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StepPager } from '@/features/guide/components/step-pager';
import { StepPhotoButtons } from '@/features/guide/components/step-photo-buttons';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import type { StepSelection } from '@/features/guide/hooks/use-step-selection';
import { getPhotoViewHeight } from '@/features/markup/components/photo-view';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface StepPhotoAreaProps {
  progress: GuideProgress;
  stepIndex: number;
  selection: StepSelection;
  onPinPress: (partId: string) => void;
  onSelectStep: (stepIndex: number) => void;
}

/** Grows into the space that the step's details leave, until the photo fills the width. */
export function StepPhotoArea({
  selection,
  ...pagerProps
}: StepPhotoAreaProps): ReactElement | null {
  const { progress, stepIndex } = pagerProps;
  const { photos, slot, highlightedPartId } = selection;
  const navigation = useAppNavigation();
  const windowWidth = useWindowDimensions().width;
  const previousPhoto = useStepPhoto(progress, stepIndex - 1);
  const [unreadablePaths, setUnreadablePaths] = useState<string[]>([]);
  const photo = photos[slot];
  if (photo === undefined) {
    return null;
  }

  const title = `Step ${stepIndex + 1} · ${SLOT_LABELS[slot]}`;
  const openViewer = (): void => navigation.navigate('PhotoViewer', { photoId: photo.id, title });
  // The tallest photo sets the limit, so that the tabs stay in place when the slot changes.
  const maxHeight = Math.max(
    ...compact(Object.values(photos)).map(size => getPhotoViewHeight(size, windowWidth))
  );

  return (
    <View className="bg-muted h-[48%] grow" style={{ maxHeight }}>
      <StepPager
        {...pagerProps}
        photo={photo}
        photoLabel={`${SLOT_LABELS[slot]} photo of step ${stepIndex + 1}`}
        previousPhoto={previousPhoto}
        highlightedPartId={highlightedPartId}
        onPhotoPress={openViewer}
        onLoadError={path => setUnreadablePaths(paths => [...paths, path])}
        recoveryActions={<ReplacePhotoButton photoId={photo.id} />}
      />
      {!unreadablePaths.includes(photo.path) && (
        <StepPhotoButtons
          stepIndex={stepIndex}
          photo={photo}
          previousPhoto={slot === 'primary' ? previousPhoto : undefined}
          onOpenViewer={openViewer}
        />
      )}
    </View>
  );
}
