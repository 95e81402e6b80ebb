/** Embeddings, overrides and isolates: one left open would turn round whatever follows it on the line. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}\p{sc=Adlam}]/u;

/** Inside an English line, a right-to-left phrase with a Latin word in it would be shown with its halves swapped. */
export function keepingDirection(phrase: string): string {
  return STARTS_RIGHT_TO_LEFT.test(phrase) ? `\u202b${phrase}\u202c` : phrase;
}

/** For a header, where a line break would start another header. */
export function oneLine(text: string): string {
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ')
    .trim();
}

/** The lines of a longer text, without the control characters that mail and calendar formats forbid. */
export function linesOf(text: string): string[] {
  return text
    .trim()
    .split(/\r\n|[\r\n\p{Zl}\p{Zp}]/u)
    .map((line) => line.replace(/[^\P{Cc}\t]/gu, ''));
}
