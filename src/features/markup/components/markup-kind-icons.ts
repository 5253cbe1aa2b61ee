import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';

import type { MarkupKind } from '@/db/schema/enums';

export const MARKUP_KIND_ICONS: Record<MarkupKind, LucideIcon> = {
  arrow: MoveUpRight,
  circle: Circle,
  pin: MapPin
};
