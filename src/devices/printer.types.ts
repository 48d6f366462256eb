export const PAGE_MARGIN_PT = 36;

export const PAGE_MARGIN_CSS = `@page { margin: ${PAGE_MARGIN_PT}pt; }`;

export interface Printer {
  /** Makes a PDF of the page that `htmlWith` returns, given the style rules that this printer needs in it. */
  print(fileStem: string, htmlWith: (printerCss: string) => string): Promise<void>;
}
