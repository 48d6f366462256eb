import Papa from 'papaparse';

import { formatLength } from '../lengths/format';
import { MM_PER_INCH } from '../lengths/units';
import { pipeTypeLabel } from '../model/labels';
import { billOf, type Bill } from '../pricing/bill';
import type { CostLine, Total } from '../pricing/cost';
import { MISSING, toMinorUnits } from '../pricing/money';
import { remarksOn } from '../project/remarks';
import { roundedToTape } from '../takeoff/rounding';
import type { RouteTakeoff } from '../takeoff/routeTakeoff';
import { directionLabel, directionWords, DISCLAIMER, rollingOffsetFigures } from '../takeoff/text';
import { cutRowsOf } from './cutRows';
import { figuresText } from './figuresText';
import { jobOf, routeMark, type ExportRequest, type Job } from './job';

type Row = (string | number)[];

// Without this mark, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;
const MONTH =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|(nov|dec)(ember)?/;
const NUMBER_OR_DATE = `^(?=.*\\d)([\\d\\s.,:/e%$()-]|[ap]m|${MONTH.source})+$`;
/** Text that a spreadsheet would run or convert. It is led by an apostrophe. */
const MISREAD_TEXT = new RegExp(`${FORMULA.source}|${NUMBER_OR_DATE}`, 'i');

function cutRows(job: Job, takeoff: RouteTakeoff): Row[] {
  const { unit } = job;
  const { route, type } = takeoff;
  return cutRowsOf(takeoff).map(({ tag, direction, between, ctcIn, cutIn, rollingOffset }) => [
    routeMark(job, route),
    route.name,
    pipeTypeLabel(type),
    /^\d+$/.test(tag) ? Number(tag) : tag,
    // The words lead, as a cell that starts with "+" is a formula.
    `${directionWords(direction)} (${directionLabel(direction)})`,
    between,
    ctcIn === null ? '' : formatLength(ctcIn, unit),
    formatLength(cutIn, unit),
    unit === 'MILLIMETERS' ? Math.round(roundedToTape(cutIn, unit) * MM_PER_INCH) : roundedToTape(cutIn, unit),
    rollingOffset ? figuresText(rollingOffsetFigures(rollingOffset, unit)) : '',
  ]);
}

function cutTable(job: Job, { takeoffs }: Bill): Row[] {
  const cutNumber = `Cut (${job.unit === 'MILLIMETERS' ? 'mm' : 'in'})`;
  return [
    ['Cuts'],
    ['Mark', 'Route', 'Pipe', 'Tag', 'Direction', 'Between', 'Center to center', 'Cut', cutNumber, 'Rolling offset'],
    ...takeoffs.flatMap((takeoff) => cutRows(job, takeoff)),
  ];
}

const QUANTITY_HEADINGS = ['Pipe', 'Item', 'Quantity', 'Unit'];

function quantityCells({ type, label, quantity, per }: CostLine): Row {
  return [pipeTypeLabel(type), label, Number(quantity.toFixed(3)), per];
}

function pricedRows(lines: readonly CostLine[], total: Total, currency: string): Row[] {
  const amount = (minor: number | null): Row[number] => (minor === null ? MISSING : minor / toMinorUnits(1, currency));
  return [
    [...QUANTITY_HEADINGS, `Unit price (${currency})`, `Amount (${currency})`],
    ...lines.map((line) => [
      ...quantityCells(line),
      line.unitPrice === null ? MISSING : Number(line.unitPrice.toFixed(6)),
      amount(line.amountMinor),
    ]),
    [total.isPartial ? 'Total (partial)' : 'Total', '', '', '', '', amount(total.amountMinor)],
  ];
}

function materialTables({ groups, shoppingCost, cost, currency }: Bill, withCost: boolean): Row[][] {
  const shoppingLines = groups.flatMap((group) => group.shoppingLines);
  if (!withCost) return [[['Material list'], QUANTITY_HEADINGS, ...shoppingLines.map(quantityCells)]];
  const costLines = groups.flatMap((group) => group.costLines);
  return [
    [['Material list'], ...pricedRows(shoppingLines, shoppingCost, currency)],
    [['Cost'], ...pricedRows(costLines, cost, currency)],
  ];
}

function noteTable({ project, routes, omissions, unit }: Job): Row[] {
  const remarks = routes.flatMap((route) =>
    remarksOn(project, route, unit).map(({ title, message }) => ['Note', `“${route.name}”: ${title}. ${message}`]),
  );
  return [['Project', project.name], ...omissions.map((reason) => ['Left out', reason]), ...remarks];
}

/** The cuts and materials as tables one below another, with an empty row between them. */
export function writeCsv(request: ExportRequest, { withCost }: { withCost: boolean }): string {
  const job = jobOf(request);
  const bill = billOf(job.project, job.routes, job.unit);
  const tables = [noteTable(job), cutTable(job, bill), ...materialTables(bill, withCost), [[DISCLAIMER]]];
  const rows = tables.flatMap((table) => [...table, []]);
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: MISREAD_TEXT });
}
