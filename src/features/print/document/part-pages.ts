import {
  renderContainerLabel,
  renderPartLabel,
  renderPins
} from '@/features/print/document/elements';
import { html, type Html } from '@/features/print/document/html';
import type { PrintablePart, PrintableStep } from '@/features/print/document/printable-guide';

function renderPartRow(step: PrintableStep, part: PrintablePart): Html {
  return html`<tr>
    <td><span class="checkbox"></span></td>
    <td>${renderPartLabel(part)}</td>
    <td>${step.stepNumber}</td>
    <td>${renderContainerLabel(step.containerLabel)}</td>
  </tr>`;
}

export function renderPartsList(steps: PrintableStep[]): Html {
  return html`<section class="new-page">
    <h2>Parts list</h2>
    <table>
      <thead>
        <tr>
          <th class="checkbox-column"></th>
          <th>Part</th>
          <th class="step-column">Step</th>
          <th class="container-column">Bag label</th>
        </tr>
      </thead>
      ${steps.flatMap(step => step.parts.map(part => renderPartRow(step, part)))}
    </table>
  </section>`;
}

function renderPartBox(step: PrintableStep, part: PrintablePart): Html {
  return html`<div class="part-box">
    <div class="tape-area overline">Step ${step.stepNumber}</div>
    <p>${renderPartLabel(part)}</p>
    ${renderPins(part)} ${renderContainerLabel(step.containerLabel)}
  </div>`;
}

export function renderPartsSheet(steps: PrintableStep[]): Html {
  return html`<section class="new-page">
    <h2>Parts sheet</h2>
    <p class="muted">Tape each small part into its box.</p>
    ${steps.flatMap(step => step.parts.map(part => renderPartBox(step, part)))}
  </section>`;
}
