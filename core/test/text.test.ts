import fc from 'fast-check';

import {
  codePointLength,
  countOf,
  cutToLength,
  fitsLength,
  foldForSearch,
  foldIdentifier,
  HEX_COLOUR,
  markup,
  searchMatcher,
  textColourOn,
} from '../src';

test('lengths count code points, and a cut never splits one', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'é', '字', '😀', '\u0301')), fc.nat(12), (characters, limit) => {
      const text = characters.join('');
      expect(codePointLength(text)).toBe(characters.length);
      expect(cutToLength(text, limit)).toBe(characters.slice(0, limit).join(''));
      expect(fitsLength(text, limit)).toBe(characters.length <= limit);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('codes and addresses ignore case and surrounding spaces', () => {
  expect(foldIdentifier('\u00a0Auditor@Example.COM \n')).toBe('auditor@example.com');
});

test.each([
  ['entrepot', 'Entrepôt Nord'],
  ['NORD  entre', 'Entrepôt Nord'],
  ['lodz', 'Łódź'],
  ['strasse', 'Hauptstraße'],
  ['izmir', 'İzmir'],
  ['ΑΠΟΘΗΚΕΣ', 'Αποθήκες'],
  ['ΠΡΟΣ', 'Προσωπικό'],
  ['مستودع', 'مُسْتَوْدَع'],
  ['flt', 'ＦＬＴ-007'],
  ['no 7', 'Forklift № 7'],
  ["operator's", 'Operator’s cab'],
  ['', 'Anything'],
])('searching for "%s" finds "%s"', (query, text) => expect(searchMatcher(query)(foldForSearch(text))).toBe(true));

test('a search needs every word, and reads no patterns', () => {
  expect(['north store', '.*'].filter((query) => searchMatcher(query)('north warehouse'))).toEqual([]);
});

test('counts are grouped and agree with their noun', () => {
  expect([0, 1, 1_234_567].map((count) => countOf(count, 'photo'))).toEqual([
    '0 photos',
    '1 photo',
    '1,234,567 photos',
  ]);
  expect(countOf(2, 'entry', 'entries')).toBe('2 entries');
});

test('markup escapes text in elements and attributes, once', () => {
  const text = `<b>"R&D's"</b>`;
  const escaped = '&lt;b&gt;&quot;R&amp;D&#39;s&quot;&lt;/b&gt;';
  expect(markup`<p title="${text}">${[markup`<i>${text}</i>`, [text]]}</p>`.source).toBe(
    `<p title="${escaped}"><i>${escaped}</i>${escaped}</p>`,
  );
});

test('markup shows 0, and nothing for an absent part', () => {
  expect(markup`${0}${false}${null}${undefined}`.source).toBe('0');
});

test.each([
  ['#0A6E4F', '#ffffff'],
  ['#767676', '#ffffff'],
  ['#777', '#000000'],
  ['#FFD400', '#000000'],
  ['#00f', '#ffffff'],
])('text on %s is %s', (background, text) => expect(textColourOn(background)).toBe(text));

test('a colour is three or six hex digits and nothing more', () => {
  expect(['#abc', '#abcd', 'red', '#0A6E4F;top:0', '#0A6E4F\n'].filter((text) => HEX_COLOUR.test(text))).toEqual([
    '#abc',
  ]);
});
