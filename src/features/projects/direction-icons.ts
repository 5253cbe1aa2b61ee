import type { LucideIcon } from 'lucide-react-native';
import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ProjectDirection } from '@/db/schema/enums';

export const DIRECTION_ICONS: Record<ProjectDirection, LucideIcon> = {
  teardown: Wrench,
  build: Hammer
};
