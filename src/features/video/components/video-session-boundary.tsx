import Trash2 from 'lucide-react-native/icons/trash-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ErrorView } from '@/components/ui/status-view';
import type { VideoSource } from '@/db/schema/video-tables';
import { useQuery } from '@/db/use-query';
import { useVideoDeletion } from '@/features/video/hooks/use-video-deletion';
import { useVideoSession, type VideoSession } from '@/features/video/hooks/use-video-session';
import type { Timeline } from '@/features/video/timeline';
import { findVideoSource, getTimeline } from '@/features/video/video-source.repository';

type SessionRenderer = (session: VideoSession) => ReactElement;

interface OpenSessionProps {
  source: VideoSource;
  timeline: Timeline;
  fallback: ReactElement;
  children: SessionRenderer;
}

function OpenSession({ source, timeline, fallback, children }: OpenSessionProps): ReactElement {
  const session = useVideoSession(source, timeline);
  const isSegmentUnreadable = useStore(session.player.store, state => state.isSegmentUnreadable);

  // With several segments, the others stay usable.
  return isSegmentUnreadable && timeline.segments.length === 1 ? fallback : children(session);
}

interface VideoSessionBoundaryProps {
  videoSourceId: string;
  /** The header title while the placeholder is displayed. */
  title: string;
  children: SessionRenderer;
}

/** Opens a source for `children`, or shows a placeholder when its file is missing or damaged. */
export function VideoSessionBoundary({
  videoSourceId,
  title,
  children
}: VideoSessionBoundaryProps): ReactElement {
  const source = useQuery(findVideoSource, videoSourceId);
  const timeline = useQuery(getTimeline, videoSourceId);
  const deletion = useVideoDeletion();
  const [retryCount, setRetryCount] = useState(0);

  const placeholder = (
    <Screen
      footer={
        <>
          <Button
            label="Try again"
            variant="secondary"
            onPress={() => setRetryCount(retryCount + 1)}
          />
          <Button
            label="Delete video"
            variant="danger"
            icon={Trash2}
            onPress={() => deletion.run(videoSourceId)}
          />
        </>
      }
    >
      <ScreenHeader title={title} />
      <ErrorView
        icon={VideoOff}
        title="This video won’t play"
        message="Its file is missing or damaged. The states you already extracted from it are safe."
      />
    </Screen>
  );

  if (source === undefined || timeline.segments.length === 0) {
    return placeholder;
  }

  return (
    // Recovery can add a segment while the screen is open, which needs a new session.
    <OpenSession
      key={`${timeline.durationMs}-${retryCount}`}
      source={source}
      timeline={timeline}
      fallback={placeholder}
    >
      {children}
    </OpenSession>
  );
}
