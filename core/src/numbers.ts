/** The mark that groups thousands in the device's locale; null where that is neither a comma nor a point. */
export type ThousandsMark = ',' | '.' | null;

const DIGIT = /\p{Nd}/u;
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
const DECIMAL_NUMBER = /^([+-]?)(\d*)(?:([.,\u066b])(\d*))?$/;

/** Unicode lays out each script's digits as a run from 0 to 9, and adjoining runs back to back. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((codePoint - runStart) % 10);
}

/** The stored form of a typed number, or null where the text is no number or could mean thousands. */
export function parseNumber(typed: string, thousandsMark: ThousandsMark): string | null {
  const plain = typed
    .replace(DIRECTION_MARKS, '')
    .trim()
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/^[\u2212\u2013\uff0d]/, '-')
    .replace('\uff0e', '.')
    .replace('\uff0c', ',');
  const [, sign, whole = '', mark, fraction = ''] = DECIMAL_NUMBER.exec(plain) ?? [];
  if (whole === '' && fraction === '') return null;
  if (mark === thousandsMark && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) return null;
  return `${sign === '-' ? '-' : ''}${whole || '0'}${fraction && `.${fraction}`}`;
}

export function isStoredNumber(text: string): boolean {
  return /^-?\d+(?:\.\d+)?$/.test(text);
}

/** Compares digits, since floating point can't tell two long serial numbers apart. */
export function isSameNumber(stored: string, written: string): boolean {
  const other = parseNumber(written, null);
  if (other === null || !isStoredNumber(stored)) return false;
  const places = Math.max(stored.length, other.length);
  const scaled = (number: string) => {
    const [whole = '', fraction = ''] = number.split('.');
    return BigInt(whole + fraction.padEnd(places, '0'));
  };
  return scaled(stored) === scaled(other);
}

/** Says why `parseNumber` refused this text. */
export function explainRefusedNumber(typed: string): string {
  const asDecimal = parseNumber(typed, null);
  if (asDecimal === null) return 'Enter a number, with at most one comma or point and no thousands marks.';
  return `This could mean thousands. Type ${asDecimal.replace('.', '')}, or ${typed.trim()}0 for a decimal.`;
}
