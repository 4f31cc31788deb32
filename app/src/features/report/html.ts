/** Markup that is safe to put in a page. A plain string never is. */
export type Html = { readonly markup: string };

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.markup;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes every string put into it, in text and in quoted attributes.
 * As in JSX, it takes other templates and arrays, and draws nothing for false or null.
 */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: pieces.map((piece, index) => piece + render(parts[index])).join('') };
}
