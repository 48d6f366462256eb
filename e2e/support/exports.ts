import Papa from 'papaparse';
import { extractText } from 'unpdf';

import { button, dialog } from './app';
import { downloadOf } from './files';
import { confirmEstimates } from './review';

// Each export starts from a screen with an Export button. `estimates` is how many sets of dimensions will need confirming.

async function chooseFormat(page, format, { withCost = true, estimates = 0 } = {}) {
  await button(page, 'Export').click();
  await dialog(page).getByRole('checkbox', { name: 'Include cost' }).setChecked(withCost);
  await button(dialog(page), new RegExp(`^${format}`)).click();
  for (let count = 0; count < estimates; count++) await confirmEstimates(page);
}

/** The page that the app hands to the browser's printing. */
export async function printedHtml(page, options) {
  const printing = await page.evaluateHandle(() => ({
    html: new Promise((resolve) => {
      const listen = ({ target: frame }) =>
        frame.contentWindow?.addEventListener('beforeprint', () => resolve(frame.srcdoc));
      document.addEventListener('load', listen, { capture: true });
    }),
  }));
  await chooseFormat(page, 'PDF', options);
  return printing.evaluate(({ html }) => html);
}

/** Prints to a real PDF, and reads back the text of each page and of the whole. A table's row is one line. */
export async function readAsPdf(page, html, format = 'Letter') {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const { text: pages } = await extractText(new Uint8Array(await sheet.pdf({ format })));
  await sheet.close();
  return { pages, text: pages.join('\n') };
}

export async function exportPdf(page, options) {
  return readAsPdf(page, await printedHtml(page, options));
}

/** `tables` has the rows under each title, by their headings: `tables.Cuts[0].Cut`, `tables['Material list']`. */
export async function exportCsv(page, options) {
  const { name, text } = await downloadOf(page, () => chooseFormat(page, 'CSV', options));
  const tables = text
    .trim()
    .split('\r\n\r\n')
    .slice(1, -1)
    .map((block) => {
      const [[title], headings, ...rows] = Papa.parse(block, { delimiter: ',' }).data;
      return [title, rows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])))];
    });
  return { name, text, tables: Object.fromEntries(tables) };
}

export function exportDxf(page, options) {
  return downloadOf(page, () => chooseFormat(page, 'DXF', options));
}
