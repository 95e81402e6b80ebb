/** The first `limit` code points, so that a cut never splits a surrogate pair. Reads no further than it keeps. */
export function cutToLength(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return Array.from(text.slice(0, limit * 2))
    .slice(0, limit)
    .join('');
}

export function fitsLength(text: string, limit: number): boolean {
  return cutToLength(text, limit).length === text.length;
}

export function codePointLength(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string | null | undefined): boolean {
  return !text || text.trim() === '';
}

/** Organisation codes and e-mail addresses ignore letter case and surrounding spaces. */
export function foldIdentifier(text: string): string {
  return text.trim().toLowerCase();
}

// Unicode gives these no decomposition, yet people type them either way. Phones curl an apostrophe by themselves.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};

/** Drops case and accents, for comparing a search with what it searches. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mn}/gu, '')
    .replace(/[øłđıßæœς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Tests text that went through `foldForSearch`: every word of the query must occur, in any order. */
export function searchMatcher(query: string): (foldedText: string) => boolean {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
