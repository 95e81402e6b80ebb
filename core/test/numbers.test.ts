import { explainRefusedNumber, isStoredNumber, parseNumber } from '../src';

const ENGLISH = ',';
const GERMAN = '.';
const FRENCH = null;

describe.each([ENGLISH, GERMAN, FRENCH])('where thousands are marked by %s', (mark) => {
  test.each([
    ['1,23', '1.23'],
    ['1.23', '1.23'],
    ['0', '0'],
    ['-18', '-18'],
    ['+4', '4'],
    ['−18', '-18'],
    [' 7\u00a0', '7'],
    [',5', '0.5'],
    ['5.', '5'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['1234,567', '1234.567'],
    ['1,2340', '1.2340'],
    ['\u061c-١٢٫٥', '-12.5'],
    ['۱۲٫۳۴۵', '12.345'],
    ['－１２．５', '-12.5'],
    ['१२,५', '12.5'],
    ['𝟙𝟡', '19'],
    ['12345678901234567890.5', '12345678901234567890.5'],
  ])('%s is stored as %s', (typed, stored) => {
    expect(parseNumber(typed, mark)).toBe(stored);
    expect(isStoredNumber(stored)).toBe(true);
  });

  test.each([
    '',
    '-',
    '.',
    '12.212,12',
    '1,234,567',
    '1 234',
    '1e3',
    '0x10',
    '12 kg',
    '½',
    '2²',
    '--1',
    'Infinity',
    '١٬٢٣٤',
  ])('"%s" is no number', (typed) => expect(parseNumber(typed, mark)).toBeNull());
});

test('text that reads as thousands is refused only in the locale where it does', () => {
  expect([ENGLISH, GERMAN, FRENCH].map((mark) => parseNumber('1,234', mark))).toEqual([null, '1.234', '1.234']);
  expect([ENGLISH, GERMAN, FRENCH].map((mark) => parseNumber('-1.234', mark))).toEqual(['-1.234', null, '-1.234']);
});

test('the digits of every decimal numbering system count', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(9876543210))
    .filter((digits) => /^\p{Nd}+$/u.test(digits));
  expect(written.length).toBeGreaterThan(50);
  expect(new Set(written.map((digits) => parseNumber(digits, ENGLISH)))).toEqual(new Set(['9876543210']));
});

test('a refusal offers both readings, and each is then accepted', () => {
  expect(explainRefusedNumber('1,234')).toBe('This could mean thousands. Type 1234, or 1,2340 for a decimal.');
  expect([parseNumber('1234', ENGLISH), parseNumber('1,2340', ENGLISH)]).toEqual(['1234', '1.2340']);
  expect(explainRefusedNumber('12.212,12')).toMatch(/at most one comma or point/);
});

test.each(['1,5', '.5', '5.', '+5', '1e3', '5\n', '٥'])('%j is not a stored number', (text) => {
  expect(isStoredNumber(text)).toBe(false);
});
