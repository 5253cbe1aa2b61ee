import type { LucideIcon } from 'lucide-react-native';
import Bolt from 'lucide-react-native/icons/bolt';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Tag from 'lucide-react-native/icons/tag';

import type { StateSummary } from '@/features/home/state-list.repository';
import { formatDuration } from '@/features/video/time-format';
import { formatCount } from '@/lib/text';

interface StateChip {
  icon: LucideIcon;
  label: string;
  accessibleLabel: string;
}

export function getStateChips({
  totalQuantity,
  containerLabel,
  photoCount,
  sourceTimeMs
}: StateSummary): StateChip[] {
  const chips: StateChip[] = [];
  if (totalQuantity > 0) {
    const label = formatCount(totalQuantity, 'part');
    chips.push({ icon: Bolt, label, accessibleLabel: label });
  }
  if (containerLabel !== null) {
    chips.push({ icon: Tag, label: containerLabel, accessibleLabel: `in ${containerLabel}` });
  }
  if (photoCount > 1) {
    chips.push({ icon: Images, label: `${photoCount}`, accessibleLabel: `${photoCount} photos` });
  }
  if (sourceTimeMs !== null) {
    const label = formatDuration(sourceTimeMs);
    chips.push({ icon: Film, label, accessibleLabel: `from a video at ${label}` });
  }
  return chips;
}
