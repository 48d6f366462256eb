/** HTML or SVG that is safe to put in a page as it is. */
export interface Markup {
  readonly source: string;
}

/** Markup that stays on one sheet, with its height in pixels or a little more. */
export interface Block {
  content: Markup;
  height: number;
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function sourceOf(content: Content): string {
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  if (typeof content === 'number') return String(Math.round(content * 100) / 100);
  if (!content) return '';
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

/** A template in which text is always escaped, so that a name can never become part of the page. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + sourceOf(contents[index])).join('') };
}

/** A generous guess, since the printer picks the typeface. */
export function textWidth(text: string, fontSize: number): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const ems = 0.58 * text.length + 0.14 * count(/[A-Z&]/g) + 0.42 * count(/[MWmw@%\u2e80-\uffff]/g);
  return (ems - 0.26 * count(/[ .,'/il-]/g)) * fontSize;
}
