const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export class Markup {
  constructor(readonly source: string) {}
}

type Fragment = Markup | string | number | false | null | undefined | readonly Fragment[];

// Texts are added with +, since `join` would copy a report's photos again at each level of nesting.
function render(fragment: Fragment): string {
  if (fragment instanceof Markup) return fragment.source;
  if (fragment === false || fragment === null || fragment === undefined) return '';
  if (typeof fragment === 'object') return fragment.reduce<string>((text, each) => text + render(each), '');
  return String(fragment).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes all it is given but other `markup`, so users' text stays text by default. */
export function markup(literals: TemplateStringsArray, ...fragments: Fragment[]): Markup {
  return new Markup(literals.reduce((text, literal, index) => text + literal + render(fragments[index]), ''));
}
