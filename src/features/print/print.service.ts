import type { AppServices } from '@/db/app-services';
import type { Project } from '@/db/schema/project-tables';
import { renderGuideDocument } from '@/features/print/document/guide-document';
import type { PrintableGuide } from '@/features/print/document/printable-guide';
import { allocatePhotoLimits } from '@/features/print/print-limits';
import { PAGE_MARGIN_PT, PAPER_SIZES, type PrintSettings } from '@/features/print/print-settings';
import { getPrintableGuide } from '@/features/print/print.repository';
import { renderPrintedPhoto } from '@/features/print/printed-photo.service';
import { getProjectExportUri } from '@/features/projects/project-export-uri';
import { mapSequentially, yieldToEventLoop, type TaskOptions } from '@/lib/long-task';
import { runWithFreeSpaceCheck } from '@/platform/free-space';

async function createGuideHtml(
  services: AppServices,
  guide: PrintableGuide,
  taskOptions?: TaskOptions
): Promise<string> {
  const photos = [...guide.steps.flatMap(step => step.photos), guide.coverPhoto];
  const slots = photos.map(photo => photo.slot);
  const limits = allocatePhotoLimits(slots, renderGuideDocument(guide, {}).length);
  const imageEntries = await mapSequentially(
    photos,
    async (photo, index) =>
      [photo.id, await renderPrintedPhoto(services, photo, limits[index])] as const,
    taskOptions
  );
  return renderGuideDocument(guide, Object.fromEntries(imageEntries));
}

/** Each range of a long guide has its own name, so that one PDF does not replace another. */
function getPdfName({ project, settings, stepCount, steps }: PrintableGuide): string {
  // The range comes first because a long file name loses its end.
  return steps.length === stepCount
    ? project.title
    : `Steps ${settings.firstStep}-${settings.lastStep} of ${project.title}`;
}

/** Writes the guide as a PDF in the export cache and returns its URI. */
export async function createGuidePdf(
  services: AppServices,
  project: Project,
  settings: PrintSettings,
  taskOptions?: TaskOptions
): Promise<string> {
  const { files, printing, store } = services;
  // The queries are synchronous, so the progress view renders first.
  await yieldToEventLoop();
  const guide = getPrintableGuide(store.database, project, settings);

  return runWithFreeSpaceCheck(files, async () => {
    const html = await createGuideHtml(services, guide, taskOptions);
    const pageSize = PAPER_SIZES[settings.paperName];
    const pdfUri = await printing.createPdf({ html, ...pageSize, marginPt: PAGE_MARGIN_PT });
    const exportUri = getProjectExportUri(services, project, 'pdf', getPdfName(guide));
    await files.moveFile(pdfUri, exportUri);
    return exportUri;
  });
}
