import { markup } from '../markup';

// In pixels, of Letter paper with half-inch margins. A printer with a narrower page shrinks the sheet to fit.
export const PAGE_WIDTH = 720;
export const BODY_HEIGHT = 912;

export const FONT_SIZE = 12;
export const LINE_HEIGHT = 15;
/** What a row has above and below its text, its rule included. */
export const ROW_PADDING = 7;
export const SECTION_GAP = 10;
export const HEADING_HEIGHT = 20;
export const STICK_HEIGHT = 18;

// Black on white, with no meaning in a fill alone. Sheets are filled by these sizes, so change them together.
export const SHEET_CSS = markup`
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { -webkit-text-size-adjust: none; }
  body { margin: 0; color: #000; background: #fff; overflow-wrap: anywhere;
    font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Arial, Roboto, sans-serif; font-variant-ligatures: none; }
  h1, h2, p { margin: 0; }
  article { display: flex; flex-direction: column; width: ${PAGE_WIDTH}px; min-height: 890px; }
  article + article { break-before: page; }
  tr, figure, .pair { break-inside: avoid; }
  header, footer { display: flex; justify-content: space-between; gap: 16px; height: 18px; font-size: 10px; white-space: nowrap; }
  header span { overflow: hidden; text-overflow: ellipsis; }
  footer { margin-top: auto; border-top: 1px solid #000; padding-top: 2px; }
  section { margin-bottom: ${SECTION_GAP}px; }
  h2 { font-size: 13px; line-height: ${HEADING_HEIGHT}px; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 3px 5px; text-align: left; vertical-align: top; border-bottom: 1px solid #bbb; }
  th { font-size: 10px; white-space: nowrap; border-top: 1px solid #000; border-bottom-color: #000; background: #eee; }
  p { padding-top: 3px; }
  .strong, .cut { font-weight: bold; }
  .number, .cut { text-align: right; white-space: nowrap; }
  .cut { font-size: 15px; }
  .tick::before { content: ''; display: block; width: 11px; height: 11px; margin-top: 1px; border: 1px solid #000; }
  .pair { display: flex; gap: 16px; }
  .pair > * { flex: 1; min-width: 0; }
  .pair table { table-layout: auto; white-space: nowrap; }
  .total { display: flex; justify-content: space-between; padding: 3px 5px 0; white-space: nowrap; }
  .piece { margin-right: 10px; white-space: nowrap; }
  .warning { padding: 3px 8px; border: 1px solid #000; border-left-width: 6px; }
  .title-block { border: 2px solid #000; }
  .title-block h1 { padding: 6px 5px; font-size: 20px; line-height: 24px; }
  .title-block td { border: solid #000; border-width: 1px 0 0; }
  .title-block td + td { border-left-width: 1px; }
  .title-block small { display: block; font-size: 9px; line-height: 11px; }
  .stick { position: relative; height: ${STICK_HEIGHT - 2}px; margin-bottom: 2px; background: #ddd; }
  .stick b { position: absolute; height: 100%; border: 1px solid #000; background: #fff;
    font-size: 10px; line-height: 14px; text-align: center; white-space: nowrap; }`;
