import type { ReactElement } from 'react';

import { useQuery } from '@/db/use-query';
import { DraftReview } from '@/features/video-review/components/draft-review';
import { REVIEW_TITLE } from '@/features/video-review/components/review-header';
import { VideoSessionBoundary } from '@/features/video/components/video-session-boundary';
import { findDraft } from '@/features/video/draft.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

export function VideoReviewScreen({ route }: ScreenProps<'VideoReview'>): ReactElement | null {
  const draft = useQuery(findDraft, route.params.draftId);
  useRemoveScreenWhen(draft?.status !== 'open');

  if (draft === undefined) {
    return null;
  }

  return (
    <VideoSessionBoundary videoSourceId={draft.videoSourceId} title={REVIEW_TITLE}>
      {session => <DraftReview session={session} draft={draft} />}
    </VideoSessionBoundary>
  );
}
