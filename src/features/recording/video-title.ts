import { format } from 'date-fns/format';

import type { VideoSource } from '@/db/schema/video-tables';
import { formatRelativeDay } from '@/lib/relative-day';

/** Returns, for example, "Recorded today, 14:05" or "Imported 12 Dec, 09:30". */
export function formatVideoTitle({ origin, createdAt }: VideoSource): string {
  const verb = origin === 'recorded' ? 'Recorded' : 'Imported';
  return `${verb} ${formatRelativeDay(createdAt)}, ${format(createdAt, 'HH:mm')}`;
}
