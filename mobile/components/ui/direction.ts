const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT = { textAlign: 'right', writingDirection: 'rtl' } as const;

/** Phones align text by the app's language, not by the text's own, so its first letter has to decide. */
export function directionStyle(text: unknown): typeof RIGHT_TO_LEFT | undefined {
  if (typeof text !== 'string') return undefined;
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? RIGHT_TO_LEFT : undefined;
}
