// SQLite bindings truncate at NUL, and a lone surrogate has no UTF-8 encoding. The group captures
// a complete surrogate pair, which is kept.
const UNSTORABLE_CHARACTERS = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxCodePointCount: number): boolean {
  return text.length <= maxCodePointCount || countCodePoints(text) <= maxCodePointCount;
}

export function normalizeNotes(notes: string): string {
  return notes.replace(UNSTORABLE_CHARACTERS, "$1");
}

export function normalizeTitle(title: string): string {
  return normalizeNotes(title).replace(LINE_BREAKS, " ").trim();
}

/** Returns the first line of `text` that is not blank. */
export function getFirstLine(text: string): string {
  return text.trimStart().split(LINE_BREAKS, 1).join("");
}

/** Shortens `text` to `maxCodePointCount` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxCodePointCount: number): string {
  if (isWithinLength(text, maxCodePointCount)) {
    return text;
  }
  const codePoints = Array.from(text).slice(0, maxCodePointCount - 1);
  return `${codePoints.join("").trimEnd()}…`;
}
