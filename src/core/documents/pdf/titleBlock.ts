import { markup, type Block } from '../markup';
import { lineCount, stacked, type Section } from './sheets';
import { PAGE_WIDTH } from './styles';
import { tableRow, textCell } from './table';

const LABEL_HEIGHT = 11;

/** A row's widths add up to 100. */
type Field = [label: string, text: string, width: number];

function fieldRow(fields: readonly Field[]): Block {
  const columns = fields.map(([, , width]) => ({ width }));
  const cells = fields.map(([label, text, width]) => ({
    content: markup`<small>${label}</small> <b>${text}</b>`,
    height: LABEL_HEIGHT + textCell(text, { width }).height,
  }));
  const { content, height } = tableRow(columns, cells);
  const widths = columns.map(({ width }) => markup`<col style="width: ${width}%">`);
  return { content: markup`<table>${widths}${content}</table>`, height };
}

export function titleBlock(title: string, fieldRows: readonly Field[][]): Section {
  const fields = stacked(fieldRows.map(fieldRow));
  const content = markup`<div class="title-block"><h1>${title}</h1>${fields.content}</div>`;
  return { rows: [{ content, height: 24 * lineCount(title, PAGE_WIDTH - 14, 21) + 16 + fields.height }] };
}
