import ListX from 'lucide-react-native/icons/list-x';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { ActionMenu } from '@/components/ui/action-menu';
import { showConfirmDialog } from '@/components/ui/dialog';
import { HeaderButton } from '@/components/ui/header-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import { deleteDraft } from '@/features/video/draft.repository';
import { useVideoDeletion } from '@/features/video/hooks/use-video-deletion';

export const REVIEW_TITLE = 'Video review';

interface ReviewHeaderProps {
  draftId: string;
  videoSourceId: string;
  isScanning: boolean;
  onSuggest: () => void;
}

export function ReviewHeader({
  draftId,
  videoSourceId,
  isScanning,
  onSuggest
}: ReviewHeaderProps): ReactElement {
  const services = useAppServices();
  const videoDeletion = useVideoDeletion();

  const draftDeletion = useAsyncAction(async () => {
    const isConfirmed = await showConfirmDialog({
      title: 'Discard this review?',
      message:
        'Its markers will be deleted. The video stays in the project’s source videos, where you can review it again.',
      confirmLabel: 'Discard review',
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction => deleteDraft(transaction, draftId));
      showSnackbar('Review discarded');
    }
  });

  return (
    <ScreenHeader title={REVIEW_TITLE}>
      <HeaderButton
        icon={ScanSearch}
        label="Suggest markers"
        caption="Suggest"
        tone="accent"
        disabled={isScanning}
        onPress={() => onSuggest()}
      />
      <ActionMenu
        label="Review options"
        actions={[
          { label: 'Discard review', icon: ListX, onSelect: draftDeletion.run },
          {
            label: 'Delete video',
            icon: Trash2,
            isDestructive: true,
            onSelect: () => videoDeletion.run(videoSourceId)
          }
        ]}
      />
    </ScreenHeader>
  );
}
