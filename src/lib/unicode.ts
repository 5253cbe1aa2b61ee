const NUL_OR_LONE_SURROGATE =
  /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** Puts U+FFFD in place of NUL, which ends text in SQLite, and of what UTF-8 cannot encode. */
export function replaceInvalidCharacters(text: string): string {
  return text.replace(NUL_OR_LONE_SURROGATE, '\ufffd');
}
