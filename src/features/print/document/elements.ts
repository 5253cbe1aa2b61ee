import { MARKUP_COLOR_STYLES } from '@/features/markup/markup-colors';
import { formatPartLabel } from '@/features/parts/part-label';
import { html, type Html } from '@/features/print/document/html';
import type { PrintablePart } from '@/features/print/document/printable-guide';

export function renderImage(jpegBase64: string | null): Html {
  return jpegBase64 === null
    ? html`<div class="missing-photo muted">This photo is missing or damaged</div>`
    : { source: `<img alt="" src="data:image/jpeg;base64,${jpegBase64}">` };
}

export function renderNote(text: string | null): Html | false {
  return text !== null && html`<p class="note" dir="auto">${text}</p>`;
}

export function renderContainerLabel(label: string | null): Html | false {
  return label !== null && html`<bdi class="container">${label}</bdi>`;
}

export function renderPins({ pins }: PrintablePart): Html[] {
  return pins.map(({ color, pinNumber }) => {
    const { fill, text } = MARKUP_COLOR_STYLES[color];
    return html`<span class="pin" style="background:${fill};color:${text}">${pinNumber}</span>`;
  });
}

export function renderPartLabel(part: PrintablePart): Html {
  return html`<strong dir="auto">${formatPartLabel(part)}</strong>`;
}

export function renderPartNote({ note }: PrintablePart): Html | false {
  return note !== null && html`<p class="muted" dir="auto">${note}</p>`;
}
