import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { formatCount } from '@/lib/text';

/** At this width the label wraps into two lines of one word. */
const COMPACT_LABEL_WIDTH_PX = 64;
const SWITCH_WIDTH_PX = 60;

interface ReviewFooterProps {
  draft: ReviewDraft;
  markerCount: number;
  /** Puts the switch beside the button instead of above it. */
  isCompact: boolean;
  onExtract: () => void;
}

export function ReviewFooter({
  draft,
  markerCount,
  isCompact,
  onExtract
}: ReviewFooterProps): ReactElement {
  const runTransaction = useTransaction();
  const { fontScale } = useWindowDimensions();
  const compactWidthPx = COMPACT_LABEL_WIDTH_PX * fontScale + SWITCH_WIDTH_PX;

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      <View style={{ width: isCompact ? compactWidthPx : '100%' }}>
        <SwitchRow
          label="Sharpen frames"
          description={isCompact ? undefined : 'Use the clearest frame near each marker'}
          value={draft.sharpen}
          className="-mx-3.5 -my-2"
          onChange={sharpen =>
            runTransaction(transaction => updateOpenDraft(transaction, draft.id, { sharpen }))
          }
        />
      </View>
      <Button
        label={
          markerCount === 0 ? 'Extract states' : `Extract ${formatCount(markerCount, 'state')}`
        }
        disabled={markerCount === 0}
        className="grow basis-28 px-2"
        onPress={onExtract}
      />
    </View>
  );
}
