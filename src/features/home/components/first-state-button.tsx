import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useQuery } from '@/db/use-query';
import { usePhotoCaptureLauncher } from '@/features/home/hooks/use-photo-capture-launcher';
import { findLatestDraftId } from '@/features/recording/video-list.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** The main action of a project without states. */
export function FirstStateButton({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const draftId = useQuery(findLatestDraftId, projectId);
  const openPhotoCapture = usePhotoCaptureLauncher(projectId);

  return draftId === null ? (
    <Button label="Take the first photo" icon={Camera} onPress={openPhotoCapture} />
  ) : (
    <Button
      label="Finish video review"
      icon={Film}
      onPress={() => navigation.navigate('VideoReview', { draftId })}
    />
  );
}
