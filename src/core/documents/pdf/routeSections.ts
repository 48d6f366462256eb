import { formatLength, formatPoint } from '../../lengths/format';
import {
  countLabel,
  ELBOW_MODE_LABELS,
  faceLabel,
  FITTING_LABELS,
  pipeTypeLabel,
  ROLE_LABELS,
} from '../../model/labels';
import { ROLES, type RouteNode } from '../../model/route';
import type { LengthUnit } from '../../model/settings';
import { remarksOn } from '../../project/remarks';
import { materialsOf, type Materials } from '../../takeoff/materials';
import type { RouteTakeoff } from '../../takeoff/routeTakeoff';
import {
  dimensionFigures,
  directionLabel,
  directionWords,
  inlineFittingText,
  originText,
  rollingOffsetFigures,
} from '../../takeoff/text';
import { cutRowsOf } from '../cutRows';
import { figuresText } from '../figuresText';
import { isometricsOf } from '../isometric/isometric';
import { routeMark, type Job } from '../job';
import type { Block } from '../markup';
import { paragraph, type Section } from './sheets';
import { tableSection, type Column } from './table';
import { titleBlock } from './titleBlock';

const CUT_COLUMNS: Column[] = [
  { heading: 'Tag', width: 7, className: 'strong' },
  { heading: 'Direction', width: 27 },
  { heading: 'Between', width: 28 },
  { heading: 'Center to center', width: 16, className: 'number' },
  { heading: 'Cut', width: 18, className: 'cut' },
  { heading: '', width: 4, className: 'tick' },
];

function nodeText({ point, face, straightIn }: RouteNode, unit: LengthUnit): string {
  const straight = straightIn > 0 && `${formatLength(straightIn, unit)} straight`;
  return [point && formatPoint(point, unit), face && `faces ${faceLabel(face)}`, straight].filter(Boolean).join('; ');
}

function routeTitle(job: Job, { route, type }: RouteTakeoff, date: string): Section {
  return titleBlock(job.route ? route.name : `${routeMark(job, route)} · ${route.name}`, [
    [
      ['Project', job.project.name, 36],
      ['Pipe', pipeTypeLabel(type), 28],
      ['Elbows', ELBOW_MODE_LABELS[route.elbowMode], 10],
      ['Clearance', formatLength(route.clearanceIn, job.unit), 13],
      ['Date', date, 13],
    ],
    ROLES.map((role) => [ROLE_LABELS[role], nodeText(route[role], job.unit), 50]),
  ]);
}

function cutList(takeoff: RouteTakeoff, unit: LengthUnit): Section {
  const rows = cutRowsOf(takeoff).map(({ tag, direction, between, ctcIn, cutIn }) => [
    tag,
    `${directionLabel(direction)} ${directionWords(direction)}`,
    between,
    ctcIn === null ? '' : formatLength(ctcIn, unit),
    formatLength(cutIn, unit),
    '',
  ]);
  return tableSection(`Cut list: ${countLabel(rows.length, 'piece')}`, CUT_COLUMNS, rows);
}

/** What the cuts rest on, so that they can be checked against the fittings in hand. */
function cutNotes({ route, segments, dimensions, origin }: RouteTakeoff, unit: LengthUnit): Block[] {
  const rolls = segments.flatMap(({ index, rollingOffset }) =>
    rollingOffset
      ? paragraph(`Rolling offset, segment ${index + 1}.`, `${figuresText(rollingOffsetFigures(rollingOffset, unit))}.`)
      : [],
  );
  const laid = [
    ...ROLES.flatMap((role) => {
      const { hub } = route[role];
      return hub ? { ...hub, label: `${FITTING_LABELS[hub.kind]} at ${ROLE_LABELS[role]}` } : [];
    }),
    ...route.inlineFittings.map((fitting) => ({ ...fitting, label: inlineFittingText(fitting, unit) })),
  ].map(({ label, layingLengthIn }) => `${label}: ${formatLength(layingLengthIn, unit, 'fine')}.`);
  return [
    ...rolls,
    ...(laid.length > 0 ? [paragraph('Laying lengths.', laid.join(' '))] : []),
    paragraph('Fitting dimensions.', `${figuresText(dimensionFigures(dimensions, unit))}. ${originText(origin)}.`),
  ];
}

/** `2 × 90° elbow, 1 × Valve`, with no line break inside an item. */
export function fittingsText(fittings: Materials['fittings']): string {
  const items = fittings
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => `${count} × ${FITTING_LABELS[kind]}`);
  return items.map((item) => item.replaceAll(' ', '\u00a0')).join(', ') || 'None';
}

export function routeSections(job: Job, takeoff: RouteTakeoff, date: string): Section[] {
  const { project, unit } = job;
  const warnings = remarksOn(project, takeoff.route, unit).map(({ title, message }) =>
    paragraph(`${title}.`, message, 'warning'),
  );
  // A project's material list is pooled, and on another sheet.
  const ownFittings = job.route
    ? []
    : [paragraph('Fittings.', `${fittingsText(materialsOf(project, [takeoff])[0].fittings)}.`)];
  return [
    routeTitle(job, takeoff, date),
    ...[...warnings, ...isometricsOf(takeoff, unit)].map((block) => ({ rows: [block] })),
    cutList(takeoff, unit),
    { rows: [...ownFittings, ...cutNotes(takeoff, unit)] },
  ];
}
