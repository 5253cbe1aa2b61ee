import prettyBytes from 'pretty-bytes';

import type { ProjectFileSummary } from '@/features/project-files/export.repository';
import type { Manifest } from '@/features/project-files/manifest/manifest.schema';
import { formatCount, NO_BREAK_SPACE } from '@/lib/text';

/** Returns, for example, "8 steps · 14 photos · 31 MB", which wraps only between facts. */
export function formatFileSummary({
  stepCount,
  photoCount,
  sizeBytes
}: ProjectFileSummary): string {
  const facts = [
    formatCount(stepCount, 'step'),
    formatCount(photoCount, 'photo'),
    prettyBytes(sizeBytes)
  ];
  return facts.map(fact => fact.replace(' ', NO_BREAK_SPACE)).join(' · ');
}

/** Returns null when the file has no progress to keep. */
export function formatGuideProgress({ guideRun, states }: Manifest): string | null {
  if (guideRun === null) {
    return null;
  }
  const completedCount = guideRun.completedStateIds.length;
  const checkedCount = guideRun.checkedPartIds.length;
  const facts = [
    completedCount > 0 && `${completedCount} of ${formatCount(states.length, 'step')} done`,
    checkedCount > 0 && `${formatCount(checkedCount, 'part')} checked`,
    guideRun.runCount > 1 && `Run ${guideRun.runCount}`
  ];
  return facts.filter(Boolean).join(' · ') || null;
}
