import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { SharpenSwitch } from '@/features/video-review/components/sharpen-switch';
import type { SwitchPlacement } from '@/features/video-review/hooks/use-review-layout';
import { formatCount } from '@/lib/text';

interface ReviewFooterProps {
  draft: ReviewDraft;
  markerCount: number;
  switchPlacement: SwitchPlacement;
  onExtract: () => void;
}

export function ReviewFooter({
  draft,
  markerCount,
  switchPlacement,
  onExtract
}: ReviewFooterProps): ReactElement {
  const isCompact = switchPlacement === 'besideButton';

  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
      {switchPlacement !== 'inList' && (
        <View className={isCompact ? 'w-36' : 'w-full'}>
          <SharpenSwitch draft={draft} isCompact={isCompact} />
        </View>
      )}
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
