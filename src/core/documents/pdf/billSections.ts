import { formatLength } from '../../lengths/format';
import { pipeTypeLabel } from '../../model/labels';
import type { Bill, BillGroup } from '../../pricing/bill';
import { quantityText, totalText, type CostLine } from '../../pricing/cost';
import { formatMoney, formatUnitPrice } from '../../pricing/money';
import type { Stick } from '../../stock/cuttingPlan';
import { extraSticksReason, hangerSpacingText, sticksText } from '../../takeoff/text';
import { fullTag, type Job } from '../job';
import { markup, textWidth, type Block } from '../markup';
import { heading, paragraph, sideBySide, stacked, type Section } from './sheets';
import { LINE_HEIGHT, PAGE_WIDTH, STICK_HEIGHT } from './styles';
import { tableAround, tableRow, tableSection, textCell, type Column } from './table';

const PIECES_COLUMN: Column = { heading: 'Pieces, in the order cut', width: 79 };
const STICK_COLUMNS: Column[] = [
  { heading: 'Stick', width: 7, className: 'strong' },
  PIECES_COLUMN,
  { heading: 'Offcut', width: 14, className: 'number' },
];

/** Half a page wide. With no currency, it has no prices. */
function lineTable({ type }: BillGroup, lines: readonly CostLine[], currency?: string): Block {
  const columns: Column[] = [
    { heading: pipeTypeLabel(type), width: 19 },
    ...['Quantity', ...(currency ? ['Price', 'Amount'] : [])].map((heading): Column => ({
      heading,
      width: 10,
      className: 'number',
    })),
  ];
  const rows = lines.map((line) => {
    const prices = currency ? [formatUnitPrice(line.unitPrice, currency), formatMoney(line.amountMinor, currency)] : [];
    return tableRow(columns, [line.label, quantityText(line), ...prices]);
  });
  return tableAround(columns, stacked(rows));
}

function totalLine(label: string, text: string): Block {
  return { content: markup`<p class="total">${label} <b>${text}</b></p>`, height: LINE_HEIGHT + 3 };
}

/** What to buy, and beside it what the job costs. */
export function materialSection(bill: Bill, withCost: boolean): Section {
  const { groups, currency } = bill;
  if (!withCost)
    return {
      title: 'Material list',
      rows: groups.map((group) => sideBySide([lineTable(group, group.shoppingLines), stacked([])])),
    };

  const rows = groups.map((group) =>
    sideBySide([group.shoppingLines, group.costLines].map((lines) => lineTable(group, lines, currency))),
  );
  const totals = sideBySide([
    totalLine('Whole sticks, fittings and hangers', totalText(bill.shoppingCost, currency)),
    stacked([
      totalLine('Pipe used and fittings', totalText(bill.cost, currency)),
      totalLine('With whole sticks', totalText(bill.wholeStickCost, currency)),
    ]),
  ]);
  return {
    rows: [...rows.slice(0, -1), stacked([...rows.slice(-1), totals])],
    frame: (block) => stacked([sideBySide([heading('Material list'), heading('Cost')]), block]),
  };
}

function stickCell(job: Job, { pieces }: Stick, stockIn: number): Block {
  const tags = pieces.map(({ route, tag }) => fullTag(job, route, tag));
  const bars = pieces.map(({ startIn, cutIn }, index) => {
    const hasRoom = textWidth(tags[index], 11) < ((cutIn / stockIn) * PAGE_WIDTH * PIECES_COLUMN.width) / 100 - 4;
    return markup`<b style="left: ${(100 * startIn) / stockIn}%; width: ${(100 * cutIn) / stockIn}%">${hasRoom && tags[index]}</b>`;
  });
  const cuts = pieces.map(({ cutIn }, index) => ({ tag: tags[index], length: formatLength(cutIn, job.unit) }));
  // A tag and its length wrap as one word.
  const asWords = cuts.map(({ tag, length }) => `${tag}:_${length.replaceAll(' ', '_')}_`).join(' ');
  return {
    content: markup`
      <div class="stick">${bars}</div>
      ${cuts.map(({ tag, length }) => markup`<span class="piece"><b>${tag}:</b> ${length}</span> `)}`,
    height: STICK_HEIGHT + textCell(asWords, PIECES_COLUMN).height,
  };
}

export function cuttingPlanSections(job: Job, { type, plan, pipeIn, prices }: BillGroup): Section[] {
  const { unit } = job;
  const rows = plan.sticks.map((stick, index) => [
    `${index + 1}`,
    stickCell(job, stick, plan.stockIn),
    formatLength(stick.offcutIn, unit),
  ]);
  const note = `Kerf ${formatLength(plan.kerfIn, unit, 'fine')}. ${extraSticksReason(plan) ?? ''} ${hangerSpacingText(prices, unit)}`;
  return [
    tableSection(`Cutting plan for ${pipeTypeLabel(type)}: ${sticksText(plan, unit)}`, STICK_COLUMNS, rows),
    { rows: [paragraph(`Total pipe ${formatLength(pipeIn, unit)}.`, note)] },
  ];
}
