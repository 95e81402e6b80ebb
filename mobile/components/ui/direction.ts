import type { TextStyle } from 'react-native';

const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

/** Phones align text by the app's language, not by the text's own, so its first letter has to decide. */
export function directionStyle(text: unknown): TextStyle | undefined {
  if (typeof text !== 'string') return undefined;
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? RIGHT_TO_LEFT : undefined;
}
