/** Markup that is safe to insert. Every other value that `html` interpolates is escaped. */
export interface Markup {
  readonly source: string;
}

type HtmlValue = Markup | Markup[] | string | number | false;

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes the interpolated strings. `false` inserts nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? false));
  return { source: parts.join('') };
}

/** Marks `source` as safe. It must be a constant of the app, never a user's text. */
export function trustMarkup(source: string): Markup {
  return { source };
}
