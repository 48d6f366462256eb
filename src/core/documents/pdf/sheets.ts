import { sumOf } from '../../collections';
import { markup, textWidth, type Block, type Content, type Markup } from '../markup';
import { BODY_HEIGHT, FONT_SIZE, HEADING_HEIGHT, LINE_HEIGHT, PAGE_WIDTH, SECTION_GAP } from './styles';

// iOS neither repeats a table's header nor numbers pages, so the sheets are filled here, from estimated heights.

const FEWEST_ROWS_TOGETHER = 3;

/** Rows that may run on from one sheet to the next. */
export interface Section {
  title?: string;
  rows: readonly Block[];
  /** Goes around the rows on each sheet. */
  frame?: (rows: Block) => Block;
}

export function stacked(blocks: readonly Block[]): Block {
  return { content: markup`${blocks.map(({ content }) => content)}`, height: sumOf(blocks, ({ height }) => height) };
}

export function sideBySide(blocks: readonly Block[]): Block {
  return {
    content: markup`<div class="pair">${blocks.map(({ content }) => markup`<div>${content}</div>`)}</div>`,
    height: Math.max(...blocks.map(({ height }) => height)),
  };
}

export function lineCount(text: string, width: number, fontSize: number = FONT_SIZE): number {
  let count = 1;
  let filled = 0;
  for (const word of text.split(' ')) {
    const wordWidth = textWidth(word, fontSize);
    if (filled > 0 && filled + wordWidth > width) [count, filled] = [count + 1, 0];
    count += Math.floor(wordWidth / width);
    filled += (wordWidth % width) + textWidth(' ', fontSize);
  }
  return count;
}

export function heading(title: Content): Block {
  return { content: markup`<h2>${title}</h2>`, height: HEADING_HEIGHT };
}

export function paragraph(lead: string, text: string, className?: 'warning'): Block {
  return {
    content: markup`<p class="${className}"><b>${lead}</b> ${text}</p>`,
    height: lineCount(`${lead} ${text}`, PAGE_WIDTH - 24) * LINE_HEIGHT + (className ? 8 : 3),
  };
}

function partOf({ title, rows, frame = (block) => block }: Section, from: number, to: number): Block {
  const headings = title
    ? [heading([title, from > 0 && ', continued', to < rows.length && ' (more on the next sheet)'])]
    : [];
  const { content, height } = stacked([...headings, frame(stacked(rows.slice(from, to)))]);
  return { content: markup`<section>${content}</section>`, height: height + SECTION_GAP };
}

/** Where the rows that start at `from` stop, given the room on the sheet. */
function breakAfter(section: Section, from: number, room: number): number {
  const { rows } = section;
  let to = from;
  for (let left = room - partOf(section, from, from).height; to < rows.length && rows[to].height <= left; to++)
    left -= rows[to].height;
  return to;
}

/** The body of each sheet, from a fresh one. */
export function fillSheets(sections: readonly Section[]): Markup[] {
  const sheets: Block[][] = [];
  let room = 0;
  for (const section of sections) {
    for (let from = 0; from < section.rows.length;) {
      if (breakAfter(section, from, room) < Math.min(section.rows.length, from + FEWEST_ROWS_TOGETHER)) {
        sheets.push([]);
        room = BODY_HEIGHT;
      }
      const to = Math.max(from + 1, breakAfter(section, from, room));
      const part = partOf(section, from, to);
      sheets[sheets.length - 1].push(part);
      room -= part.height;
      from = to;
    }
  }
  return sheets.map((parts) => stacked(parts).content);
}
