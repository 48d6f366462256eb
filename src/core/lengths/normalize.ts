/** Brings the many ways to type or paste a length down to lowercase ASCII, with `'` and `"` for feet and inches. */
export function normalizeLength(text: string): string {
  return (
    text
      // Without the space, 1½ would decompose into 11/2.
      .replace(/[¼-¾⅐-⅟]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .replace(/[‘’‛`´ʹʼ]/g, "'")
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, ' ')
      .replace(/′/g, "'")
      .replace(/[“”‟ʺ]|''/g, '"')
      .replace(/[\u2010-\u2015−]/g, '-')
      .replace(/\s*[/⁄∕]\s*/g, '/')
      .replace(/\s*(?:(?:feet|foot|ft)(?:\.(?!\d))?|')/g, "'")
      .replace(/\s*(?:(?:inches|inch|ins?)\.?|")/g, '"')
      .replace(/(?:(m)illi|(c)enti)?met(?:er|re)s?/g, '$1$2m')
      .replace(/\s+/g, ' ')
      .replace(/^ ?≈/, '')
      .trim()
  );
}
