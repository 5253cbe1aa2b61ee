import { getGuideWording } from '@/features/guide/guide-order';
import {
  renderContainerLabel,
  renderImage,
  renderNote,
  renderPartLabel,
  renderPartNote,
  renderPins
} from '@/features/print/document/elements';
import { html, type Html } from '@/features/print/document/html';
import type {
  PrintableGuide,
  PrintablePart,
  PrintablePhoto,
  PrintableStep,
  PrintedImages
} from '@/features/print/document/printable-guide';
import { SLOT_LABELS } from '@/features/states/photo-slots';

function renderFigure({ id, slot }: PrintablePhoto, images: PrintedImages): Html {
  const caption = html`<figcaption class="muted">${SLOT_LABELS[slot]}</figcaption>`;
  return html`<figure>${renderImage(images[id])}${slot !== 'primary' && caption}</figure>`;
}

function renderPartRow(part: PrintablePart): Html {
  return html`<tr>
    <td class="checkbox-column"><span class="checkbox"></span></td>
    <td>${renderPartLabel(part)} ${renderPins(part)}${renderPartNote(part)}</td>
  </tr>`;
}

function renderStep(
  { project, settings, stepCount }: PrintableGuide,
  step: PrintableStep,
  images: PrintedImages
): Html {
  const [primaryPhoto, ...otherPhotos] = step.photos;
  const { partsHeading } = getGuideWording(project.direction, settings.order);
  const partTable = html`<p class="overline">${partsHeading}</p>
    <table>
      ${step.parts.map(renderPartRow)}
    </table>`;

  return html`<article class="step">
    <header>
      <span class="checkbox"></span>
      <h3>Step ${step.stepNumber} of ${stepCount}</h3>
      ${renderContainerLabel(step.containerLabel)}
    </header>
    ${renderFigure(primaryPhoto, images)}
    <div class="step-parts">${step.parts.length > 0 && partTable}</div>
    ${step.changeNote !== null && html`<p class="overline">Note</p>`} ${renderNote(step.changeNote)}
    <div class="other-photos">${otherPhotos.map(photo => renderFigure(photo, images))}</div>
  </article>`;
}

export function renderSteps(guide: PrintableGuide, images: PrintedImages): Html {
  return html`<section class="new-page">
    ${guide.steps.map(step => renderStep(guide, step, images))}
  </section>`;
}
