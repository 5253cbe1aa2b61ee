import { escape } from 'es-toolkit/string';

/** Markup that is safe to insert without escaping. */
export interface Html {
  readonly source: string;
}

type HtmlValue = Html | Html[] | string | number | false | null;

// Hermes stores an ASCII string in one byte per character, and any other string in two.
function escapeText(text: string): string {
  return escape(text).replace(/[^\0-\x7f]/gu, character => `&#${character.codePointAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.source : escapeText(String(value));
}

/** A template tag that escapes every interpolated string and omits `false` and `null`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { source: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
