import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FrameThumbnail } from '@/features/video-review/components/frame-thumbnail';
import type { MarkerEditing } from '@/features/video-review/hooks/use-marker-editing';
import { describeMarkerFrame, getMarkerFrame } from '@/features/video-review/marker-frame';
import { getFrameStartMs } from '@/features/video/frame-times';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import type { TimelineMarker } from '@/features/video/marker.repository';
import { formatFrameTime } from '@/features/video/time-format';

// Leaves the timestamp its width at large text sizes.
const MAX_ACTION_FONT_SCALE = 1.3;
// Keeps the marker number and its timestamp on one line.
const MAX_TITLE_FONT_SCALE = 1.7;

function RowAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className="min-h-12 max-w-20 min-w-12 justify-center pl-1"
      onPress={onPress}
    >
      <Text
        variant="label"
        tone="accent"
        maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
        className="text-right"
      >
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

  return (
    <ListRow
      aria-label={`Marker ${markerNumber}, ${timestamp}, ${description}`}
      aria-selected={isSelected}
      title={`${markerNumber}  ·  ${timestamp}`}
      subtitle={description}
      maxTitleFontScale={MAX_TITLE_FONT_SCALE}
      isHighlighted={isSelected}
      leading={<FrameThumbnail session={session} timeMs={decodeMs} />}
      actions={
        <>
          {isSelected && <MarkerAction {...actionProps} />}
          <IconButton
            icon={Trash2}
            label={`Delete marker ${markerNumber}`}
            tone="muted"
            isLocked={isDeletionLocked}
            onPress={() => editing.deleteMarkerWithUndo(marker)}
          />
        </>
      }
      onPress={onPress}
    />
  );
}
