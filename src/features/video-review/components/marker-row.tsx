import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FrameRow } from '@/features/video-review/components/frame-row';
import type { MarkerEditing } from '@/features/video-review/hooks/use-marker-editing';
import { describeMarkerFrame, getMarkerFrame } from '@/features/video-review/marker-frame';
import { getFrameStartMs } from '@/features/video/frame-times';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import type { TimelineMarker } from '@/features/video/marker.repository';
import { formatFrameTime } from '@/features/video/time-format';
import { useIsLargeText } from '@/theme/font-scale';

function RowAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  if (useIsLargeText()) {
    return (
      <Button
        label={label}
        variant="tonal"
        size="small"
        className="rounded-none pt-0"
        onPress={onPress}
      />
    );
  }

  return (
    <Touchable
      aria-label={label}
      className="min-h-12 max-w-20 min-w-12 justify-center pl-1"
      onPress={onPress}
    >
      <Text variant="label" tone="accent" className="text-right">
        {label}
      </Text>
    </Touchable>
  );
}

interface MarkerActionProps {
  session: VideoSession;
  editing: MarkerEditing;
  marker: TimelineMarker;
  sharpen: boolean;
}

/** Offers the other frame while the playhead is on the marker, and a move once it has left. */
function MarkerAction({
  session,
  editing,
  marker,
  sharpen
}: MarkerActionProps): ReactElement | null {
  const { player, timeline } = session;
  const frameStartsMs = [marker, getMarkerFrame(timeline, marker, sharpen)].map(({ timeMs }) =>
    getFrameStartMs(timeline, timeMs)
  );
  const isAtPlayhead = useStore(player.store, state => frameStartsMs.includes(state.timeMs));

  if (!isAtPlayhead) {
    return <RowAction label="Move here" onPress={() => editing.moveMarkerToPlayhead(marker)} />;
  }
  if (!sharpen) {
    return null;
  }

  return (
    <RowAction
      label={marker.usesExactFrame ? 'Use sharp frame' : 'Use exact frame'}
      onPress={() => editing.toggleExactFrame(marker)}
    />
  );
}

interface MarkerRowProps extends MarkerActionProps {
  markerNumber: number;
  isDeletionLocked: boolean;
  hasScoringFailed: boolean;
  onPress: () => void;
}

export function MarkerRow({
  markerNumber,
  isDeletionLocked,
  hasScoringFailed,
  onPress,
  ...actionProps
}: MarkerRowProps): ReactElement {
  const { session, editing, marker, sharpen } = actionProps;
  const isSelected = editing.selectedId === marker.id;
  const timestamp = formatFrameTime(session.timeline, marker.timeMs);
  const description = describeMarkerFrame(marker, { sharpen, hasScoringFailed });
  const { decodeMs } = getMarkerFrame(session.timeline, marker, sharpen);
  const isLargeText = useIsLargeText();
  const action = isSelected && <MarkerAction {...actionProps} />;

  return (
    <>
      <FrameRow
        session={session}
        decodeMs={decodeMs}
        label={`Marker ${markerNumber}, ${timestamp}, ${description}`}
        title={`${markerNumber}  ·  ${timestamp}`}
        subtitle={description}
        isSelected={isSelected}
        onPress={onPress}
      >
        {!isLargeText && action}
        <IconButton
          icon={Trash2}
          label={`Delete marker ${markerNumber}`}
          tone="muted"
          isLocked={isDeletionLocked}
          onPress={() => editing.deleteMarkerWithUndo(marker)}
        />
      </FrameRow>
      {isLargeText && action}
    </>
  );
}
