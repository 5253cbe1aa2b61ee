import { compact } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getStepIndex } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import type { PartGroup } from '@/features/home/part-inventory.repository';
import { formatPartLabel } from '@/features/parts/part-label';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsLargeText } from '@/theme/font-scale';

function GroupHeader({ group }: { group: PartGroup }): ReactElement {
  return (
    <View className="border-border flex-row flex-wrap justify-between gap-x-3 border-b px-3 py-2.5">
      <Text role="heading" variant="bodyStrong" className="shrink">
        {group.name}
      </Text>
      <Text tone="muted">{group.totalQuantity} in total</Text>
    </View>
  );
}

interface PartInventoryRowProps {
  group: PartGroup;
  useIndex: number;
  /** Undefined until the guide is started; the row then opens the state in place of its step. */
  guide: GuideProgress | undefined;
}

export function PartInventoryRow({ group, useIndex, guide }: PartInventoryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const part = group.uses[useIndex];
  const { stateId, position, note, containerLabel, thumbnailPath } = part;
  const rowCount = group.uses.length;
  const location = guide ? `step ${getStepIndex(guide, position) + 1}` : `state ${position + 1}`;

  function openLocation(): void {
    if (guide) {
      navigation.navigate('Guide', { projectId: guide.projectId, stateId });
    } else {
      navigation.navigate('StateEditor', { stateId });
    }
  }

  return (
    <CardSegment
      index={useIndex}
      count={rowCount}
      className={useIndex === rowCount - 1 ? 'mb-2' : undefined}
    >
      {useIndex === 0 && rowCount > 1 && <GroupHeader group={group} />}
      <Touchable
        aria-label={compact([formatPartLabel(part), location, containerLabel]).join(', ')}
        accessibilityHint={note ?? undefined}
        className="flex-row items-center gap-3 p-3"
        onPress={openLocation}
      >
        <PhotoThumbnail thumbnailPath={thumbnailPath} className="border-border h-16 w-16 border" />
        <View className="flex-1">
          <Text variant="bodyStrong">{formatPartLabel(part)}</Text>
          {note !== null && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {note}
            </Text>
          )}
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            <Chip label={capitalize(location)} />
            {containerLabel !== null && <Chip label={containerLabel} icon={Tag} />}
          </View>
        </View>
        {!isLargeText && <Icon icon={ChevronRight} tone="muted" />}
      </Touchable>
    </CardSegment>
  );
}
