import { range } from 'es-toolkit/math';

import type { AppServices } from '@/db/app-services';
import { PHOTO_SLOTS } from '@/db/schema/enums';
import type { Project } from '@/db/schema/project-tables';
import { getStatePosition } from '@/features/guide/guide-order';
import { getLinkedPins } from '@/features/markup/markup.repository';
import { getParts } from '@/features/parts/part.repository';
import { renderGuideDocument } from '@/features/print/document/guide-document';
import type { PrintablePhoto, PrintableStep } from '@/features/print/document/printable-guide';
import { OTHER_PHOTO_LIMITS, PRIMARY_PHOTO_LIMITS } from '@/features/print/print-limits';
import {
  PAGE_MARGIN_PT,
  PAPER_SIZES,
  type PrintSettings,
  type StepRange
} from '@/features/print/print-settings';
import { renderPrintedPhoto } from '@/features/print/printed-photo.service';
import { getProjectExportUri } from '@/features/projects/project-export-uri';
import { findCoverPhoto } from '@/features/projects/project-cover.repository';
import { countStates } from '@/features/states/state-order.repository';
import { findStateAtPosition, getStatePhotos } from '@/features/states/state.repository';
import { mapSequentially, type TaskOptions } from '@/lib/long-task';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { Database } from '@/platform/services/database';

async function renderStatePhotos(
  services: AppServices,
  stateId: string
): Promise<PrintablePhoto[]> {
  const storedPhotos = getStatePhotos(services.store.database, stateId);
  const photos: PrintablePhoto[] = [];
  for (const slot of PHOTO_SLOTS) {
    const photo = storedPhotos[slot];
    if (photo) {
      const limits = slot === 'primary' ? PRIMARY_PHOTO_LIMITS : OTHER_PHOTO_LIMITS;
      photos.push({ slot, jpegBase64: await renderPrintedPhoto(services, photo, limits) });
    }
  }
  return photos;
}

async function createGuideHtml(
  services: AppServices,
  project: Project,
  settings: PrintSettings,
  taskOptions?: TaskOptions
): Promise<string> {
  const { database } = services.store;
  const stepCount = countStates(database, project.id);

  async function createStep(stepNumber: number): Promise<PrintableStep> {
    const position = getStatePosition({ order: settings.order, stepCount }, stepNumber - 1);
    const state = findStateAtPosition(database, project.id, position);
    if (state === undefined) {
      throw new Error(`Project ${project.id} has no step ${stepNumber}`);
    }
    const pins = getLinkedPins(database, state.id);
    const parts = getParts(database, state.id).map(part => ({
      ...part,
      pins: pins.filter(pin => pin.partId === part.id)
    }));
    return { ...state, stepNumber, parts, photos: await renderStatePhotos(services, state.id) };
  }

  const stepNumbers = range(settings.firstStep, settings.lastStep + 1);
  const steps = await mapSequentially(stepNumbers, createStep, taskOptions);
  const coverPhoto = findCoverPhoto(database, project.id);
  const coverJpegBase64 = coverPhoto
    ? await renderPrintedPhoto(services, coverPhoto, PRIMARY_PHOTO_LIMITS)
    : null;
  return renderGuideDocument({ project, settings, stepCount, coverJpegBase64, steps });
}

/** Each range of a long guide has its own name, so that one PDF does not replace another. */
function getPdfName(
  database: Database,
  project: Project,
  { firstStep, lastStep }: StepRange
): string {
  const isWholeGuide = firstStep === 1 && lastStep === countStates(database, project.id);
  // The range comes first because a long file name loses its end.
  return isWholeGuide ? project.title : `Steps ${firstStep}-${lastStep} of ${project.title}`;
}

/** Writes the guide as a PDF in the export cache and returns its URI. */
export function createGuidePdf(
  services: AppServices,
  project: Project,
  settings: PrintSettings,
  taskOptions?: TaskOptions
): Promise<string> {
  const { files, printing, store } = services;

  return runWithFreeSpaceCheck(files, async () => {
    const html = await createGuideHtml(services, project, settings, taskOptions);
    const pageSize = PAPER_SIZES[settings.paperName];
    const pdfUri = await printing.createPdf({ html, ...pageSize, marginPt: PAGE_MARGIN_PT });
    const name = getPdfName(store.database, project, settings);
    const exportUri = getProjectExportUri(services, project, 'pdf', name);
    await files.moveFile(pdfUri, exportUri);
    return exportUri;
  });
}
