import { range } from 'es-toolkit/math';

import { PHOTO_SLOTS } from '@/db/schema/enums';
import type { Project } from '@/db/schema/project-tables';
import { getStatePosition } from '@/features/guide/guide-order';
import { getLinkedPins } from '@/features/markup/markup.repository';
import { getParts } from '@/features/parts/part.repository';
import type {
  PrintableGuide,
  PrintablePart,
  PrintablePhoto
} from '@/features/print/document/printable-guide';
import type { PrintSettings } from '@/features/print/print-settings';
import { findCoverPhoto } from '@/features/projects/project-cover.repository';
import { countStates } from '@/features/states/state-order.repository';
import { findStateAtPosition, getStatePhotos } from '@/features/states/state.repository';
import type { Database } from '@/platform/services/database';

function getPrintablePhotos(database: Database, stateId: string): PrintablePhoto[] {
  const photos = getStatePhotos(database, stateId);
  return PHOTO_SLOTS.flatMap(slot => (photos[slot] ? { ...photos[slot], slot } : []));
}

function getPrintableParts(database: Database, stateId: string): PrintablePart[] {
  const pins = getLinkedPins(database, stateId);
  return getParts(database, stateId).map(part => ({
    ...part,
    pins: pins.filter(pin => pin.partId === part.id)
  }));
}

export function getPrintableGuide(
  database: Database,
  project: Project,
  settings: PrintSettings
): PrintableGuide {
  const cover = findCoverPhoto(database, project.id);
  if (!cover) {
    throw new Error(`Project ${project.id} has no photos`);
  }
  const stepCount = countStates(database, project.id);
  const steps = range(settings.firstStep, settings.lastStep + 1).map(stepNumber => {
    const position = getStatePosition({ order: settings.order, stepCount }, stepNumber - 1);
    const state = findStateAtPosition(database, project.id, position);
    if (state === undefined) {
      throw new Error(`Project ${project.id} has no step ${stepNumber}`);
    }
    const photos = getPrintablePhotos(database, state.id);
    return { ...state, stepNumber, photos, parts: getPrintableParts(database, state.id) };
  });
  return { project, settings, stepCount, coverPhoto: { ...cover, slot: 'primary' }, steps };
}
