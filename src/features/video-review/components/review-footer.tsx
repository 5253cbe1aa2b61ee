import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/switch-row';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { formatCount } from '@/lib/text';

/** Up to this scale, the compact label wraps into two lines of one word. */
const MAX_LABEL_FONT_SCALE = 1.3;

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

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      <View className={isCompact ? 'w-36' : 'w-full'}>
        <SwitchRow
          label="Sharpen frames"
          description={isCompact ? undefined : 'Use the clearest frame near each marker'}
          value={draft.sharpen}
          maxTitleFontScale={isCompact ? MAX_LABEL_FONT_SCALE : undefined}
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
