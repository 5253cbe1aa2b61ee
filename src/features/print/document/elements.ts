import { PHOTO_SLOTS } from '@/db/schema/enums';
import type { Markup } from '@/db/schema/state-tables';
import { MARKUP_COLOR_STYLES } from '@/features/markup/markup-colors';
import { formatPartLabel } from '@/features/parts/part-label';
import { html, type Html } from '@/features/print/document/html';
import type { PrintablePart } from '@/features/print/document/printable-guide';
import { SLOT_LABELS } from '@/features/states/photo-slots';

export function renderImage(jpegBase64: string | null | undefined): Html {
  return jpegBase64
    ? { source: `<img alt="" src="data:image/jpeg;base64,${jpegBase64}">` }
    : html`<div class="missing-photo muted">This photo is missing or damaged</div>`;
}

export function renderNote(text: string | null): Html | false {
  return text !== null && html`<p class="note" dir="auto">${text}</p>`;
}

export function renderContainerLabel(label: string | null): Html | false {
  return label !== null && html`<bdi class="container">${label}</bdi>`;
}

function renderPin({ color, pinNumber }: Markup): Html {
  const { fill, text } = MARKUP_COLOR_STYLES[color];
  return html`<span class="pin" style="background:${fill};color:${text}">${pinNumber}</span>`;
}

/** Each photo numbers its pins from 1, so pins that are not on the primary photo name theirs. */
export function renderPins({ pins }: PrintablePart): Html[] {
  return PHOTO_SLOTS.flatMap(slot => {
    const badges = pins.filter(pin => pin.slot === slot).map(renderPin);
    const slotLabel = html`<span class="pin-slot muted">${SLOT_LABELS[slot]}:</span>`;
    return slot === 'primary' || badges.length === 0 ? badges : [slotLabel, ...badges];
  });
}

export function renderPartLabel(part: PrintablePart): Html {
  return html`<strong dir="auto">${formatPartLabel(part)}</strong>`;
}

export function renderPartNote({ note }: PrintablePart): Html | false {
  return note !== null && html`<p class="note muted" dir="auto">${note}</p>`;
}
