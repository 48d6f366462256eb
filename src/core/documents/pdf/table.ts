import { sumOf } from '../../collections';
import { markup, type Block } from '../markup';
import { lineCount, type Section } from './sheets';
import { LINE_HEIGHT, PAGE_WIDTH, ROW_PADDING } from './styles';

const CELL_PADDING = 10;

export interface Column {
  heading: string;
  /** In hundredths of the page. */
  width: number;
  className?: 'strong' | 'number' | 'cut' | 'tick';
}

export type Cell = string | Block;

export function textCell(text: string, { width }: Pick<Column, 'width'>): Block {
  return { content: markup`${text}`, height: LINE_HEIGHT * lineCount(text, (width * PAGE_WIDTH) / 100 - CELL_PADDING) };
}

export function tableRow(columns: readonly Omit<Column, 'heading'>[], cells: readonly Cell[]): Block {
  const blocks = cells.map((cell, index) => (typeof cell === 'string' ? textCell(cell, columns[index]) : cell));
  return {
    content: markup`<tr>${blocks.map(({ content }, index) => markup`<td class="${columns[index].className}">${content}</td>`)}</tr>`,
    height: Math.max(...blocks.map(({ height }) => height)) + ROW_PADDING,
  };
}

export function tableAround(columns: readonly Column[], rows: Block): Block {
  const fullWidth = sumOf(columns, ({ width }) => width);
  const headings = columns.map(({ heading, width, className }) => {
    const isNumber = className === 'number' || className === 'cut';
    return markup`<th class="${isNumber && 'number'}" style="width: ${(100 * width) / fullWidth}%">${heading}</th>`;
  });
  return {
    content: markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows.content}</tbody></table>`,
    height: rows.height + LINE_HEIGHT + ROW_PADDING + 1,
  };
}

export function tableSection(title: string, columns: readonly Column[], rows: readonly Cell[][]): Section {
  return { title, rows: rows.map((cells) => tableRow(columns, cells)), frame: (block) => tableAround(columns, block) };
}
