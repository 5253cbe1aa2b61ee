import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Returns "today", "yesterday", "12 Dec" or, for another year, "12 Dec 2024". */
export function formatRelativeDay(date: Date): string {
  if (isToday(date)) {
    return 'today';
  }
  if (isYesterday(date)) {
    return 'yesterday';
  }
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}
