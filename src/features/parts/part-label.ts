import type { PartRow } from '@/db/schema/state-tables';

/** Returns, for example, "2 × Long screw". */
export function formatPartLabel({ quantity, name }: Pick<PartRow, 'quantity' | 'name'>): string {
  return `${quantity} × ${name}`;
}
