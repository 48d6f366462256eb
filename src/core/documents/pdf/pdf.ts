import { formatLength } from '../../lengths/format';
import { countLabel, pipeTypeLabel } from '../../model/labels';
import { billOf, type Bill } from '../../pricing/bill';
import { materialsOf } from '../../takeoff/materials';
import { DISCLAIMER } from '../../takeoff/text';
import { ISOMETRIC_CSS } from '../isometric/isometric';
import { jobOf, namesOf, routeMark, type ExportRequest, type Job } from '../job';
import { markup, type Markup } from '../markup';
import { cuttingPlanSections, materialSection } from './billSections';
import { fittingsText, routeSections } from './routeSections';
import { fillSheets, paragraph, type Section } from './sheets';
import { SHEET_CSS } from './styles';
import { tableSection, type Column } from './table';
import { titleBlock } from './titleBlock';

interface Options {
  withCost: boolean;
  date: string;
  /** Style rules that the printer needs. */
  printerCss: string;
}

const ROUTE_COLUMNS: Column[] = [
  { heading: 'Mark', width: 7, className: 'strong' },
  { heading: 'Route', width: 26 },
  { heading: 'Pipe', width: 21 },
  { heading: 'Fittings', width: 32 },
  { heading: 'Total pipe', width: 14, className: 'number' },
];

function overview(job: Job, { takeoffs }: Bill, date: string): Section[] {
  const { project, routes, omissions, unit } = job;
  const rows = takeoffs.map((takeoff) => {
    const [{ type, fittings, pipeIn }] = materialsOf(project, [takeoff]);
    return [
      routeMark(job, takeoff.route),
      takeoff.route.name,
      pipeTypeLabel(type),
      fittingsText(fittings),
      formatLength(pipeIn, unit),
    ];
  });
  return [
    titleBlock(project.name, [
      [
        ['Covers', `${routes.length} of ${countLabel(project.routes.length, 'route')}`, 87],
        ['Date', date, 13],
      ],
    ]),
    ...omissions.map((reason) => ({ rows: [paragraph('Left out.', reason, 'warning')] })),
    tableSection('Routes', ROUTE_COLUMNS, rows),
  ];
}

/** A project's routes each start a sheet, to be handed out. Its materials are pooled on the first ones. */
function sheetBodies(job: Job, { withCost, date }: Options): Markup[] {
  const bill = billOf(job.project, job.routes, job.unit);
  const materials = [
    materialSection(bill, withCost),
    ...bill.groups.flatMap((group) => cuttingPlanSections(job, group)),
  ];
  const routes = bill.takeoffs.map((takeoff) => routeSections(job, takeoff, date));
  const chapters = job.route
    ? [[...routes[0], ...materials]]
    : [[...overview(job, bill, date), ...materials], ...routes];
  return chapters.flatMap(fillSheets);
}

/** The page from which a printer makes the PDF. It has no script, and loads nothing. */
export function writePdfHtml(request: ExportRequest, options: Options): string {
  const job = jobOf(request);
  const title = namesOf(job).join(' · ');
  const sheets = sheetBodies(job, options).map(
    (body, index, { length: count }) => markup`
      <article>
        <header><span>${title}</span> <b>Sheet ${index + 1} of ${count}</b></header>
        ${body}
        <footer><b>${DISCLAIMER}</b> Plumbing Route Planner · ${options.date}</footer>
      </article>`,
  );
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${{ source: options.printerCss }}${SHEET_CSS}${ISOMETRIC_CSS}</style>
      </head>
      <body>${sheets}</body>
    </html>`.source;
}
