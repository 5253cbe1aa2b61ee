import Camera from 'lucide-react-native/icons/camera';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { StatementList } from '@/features/settings/components/statement-list';

const SAFETY_STATEMENTS = [
  {
    icon: Camera,
    title: 'A record of your own work',
    body: 'Putback shows you only your own photos and notes. It cannot tell whether a step is right or complete.'
  },
  {
    icon: ShieldAlert,
    title: 'Not advice',
    body: 'It gives no diagnosis, repair advice or safety advice.'
  },
  {
    icon: UserRound,
    title: 'You decide',
    body: 'Taking things apart can cause injury or damage. You are responsible for the work that you choose to do.'
  }
];

export function SafetyNotice(): ReactElement {
  return <StatementList statements={SAFETY_STATEMENTS} />;
}
