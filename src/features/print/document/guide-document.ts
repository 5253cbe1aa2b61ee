import { ORDER_LABELS } from '@/features/guide/guide-order';
import { renderImage, renderNote } from '@/features/print/document/elements';
import { html, type Html } from '@/features/print/document/html';
import { renderPartsList, renderPartsSheet } from '@/features/print/document/part-pages';
import type { PrintableGuide, PrintedImages } from '@/features/print/document/printable-guide';
import { renderSteps } from '@/features/print/document/step-pages';
import { createStylesheet } from '@/features/print/document/stylesheet';
import { DIRECTION_LABELS } from '@/features/projects/direction-labels';
import { formatCount } from '@/lib/text';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderCover(guide: PrintableGuide, images: PrintedImages): Html {
  const { project, settings, stepCount, steps, coverPhoto } = guide;
  const stepText =
    steps.length === stepCount
      ? formatCount(stepCount, 'step')
      : `Steps ${settings.firstStep} to ${settings.lastStep} of ${stepCount}`;
  const orderText = `${ORDER_LABELS[settings.order]} order`;
  const summary = [DIRECTION_LABELS[project.direction], stepText, orderText].join(' · ');

  return html`<section class="cover">
    <p class="overline">${summary}</p>
    <h1 dir="auto">${project.title}</h1>
    ${renderImage(images[coverPhoto.id])} ${renderNote(project.description)}
    <p class="disclaimer muted">
      A personal record made with Putback. It is not repair or safety advice.
    </p>
  </section>`;
}

/** Returns an HTML document that references nothing outside itself. */
export function renderGuideDocument(guide: PrintableGuide, images: PrintedImages): string {
  const { project, settings, steps } = guide;
  const hasParts = steps.some(step => step.parts.length > 0);

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${project.title}</title>
        ${{ source: `<style>${createStylesheet(settings.paperName)}</style>` }}
      </head>
      <body>
        ${renderCover(guide, images)} ${hasParts && renderPartsList(steps)}
        ${renderSteps(guide, images)} ${hasParts && renderPartsSheet(steps)}
      </body>
    </html>`.source;
}
