import { groupBy, sortBy } from 'es-toolkit/array';

import type { ManifestMark } from '@/features/project-files/manifest/manifest.schema';

/**
 * Numbers each photo's pins from 1 to N, in their stated order with unnumbered pins last, and
 * removes the number and the part link from every other mark.
 */
export function normalizeMarkup(marks: ManifestMark[]): ManifestMark[] {
  const pins = marks.filter(mark => mark.kind === 'pin');
  const orderedPins = sortBy(pins, [pin => pin.pinNumber ?? Infinity, 'z']);
  const pinNumbersById = new Map(
    Object.values(groupBy(orderedPins, pin => pin.photoId)).flatMap(photoPins =>
      photoPins.map((pin, index) => [pin.id, index + 1] as const)
    )
  );

  return marks.map(mark => ({
    ...mark,
    pinNumber: pinNumbersById.get(mark.id) ?? null,
    partId: mark.kind === 'pin' ? mark.partId : null
  }));
}
