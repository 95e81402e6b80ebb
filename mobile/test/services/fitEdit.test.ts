import { fitEdit } from '@/components/ui/fitEdit';

test.each([
  ['keeps an edit that fits', 'ab', 'abc', 'abc'],
  ['cuts a paste at the end', 'ab', 'ab12345', 'ab123'],
  ['cuts a paste in the middle, not the text after it', 'abcd', 'ab12345cd', 'ab1cd'],
  ['refuses a letter typed into a full field', 'abcde', 'Xabcde', 'abcde'],
  ['cuts a paste that replaces everything', 'abc', '1234567', '12345'],
  ['counts an emoji as one and never splits it', '😀😀', '😀😁😁😁😁😀', '😀😁😁😁😀'],
])('a limit of five %s', (_name, before, after, kept) => {
  expect(fitEdit(before, after, 5)).toBe(kept);
});
