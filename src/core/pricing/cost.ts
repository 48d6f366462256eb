import { sumOf } from '../collections';
import { INCHES_PER_FOOT } from '../lengths/units';
import { countLabel, FITTING_LABELS } from '../model/labels';
import type { PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import { materialsOf, type Materials } from '../takeoff/materials';
import { takeoffsOf } from '../takeoff/routeTakeoff';
import { formatMoney, toMinorUnits } from './money';
import { FITTING_PRICE_FIELDS, type PriceField } from './prices';

export interface CostLine {
  type: PipeType;
  /** Where its price is entered. */
  field: PriceField;
  label: string;
  quantity: number;
  per: 'ft' | 'each';
  /** Null where the price is missing, as is the amount. */
  unitPrice: number | null;
  /** In whole minor units, so that the lines shown add up to the total shown. */
  amountMinor: number | null;
}

export interface Total {
  /** Null where no line has a price. */
  amountMinor: number | null;
  isPartial: boolean;
}

/** Those that a project's cost and shopping list cover. */
export function costedRoutes({ routes }: Project): Route[] {
  return routes.filter(({ status }) => status === 'SOLVED' || status === 'CONVERTED');
}

/** `Covers 3 routes. Leaves out 1 route that is not solved.` */
export function coverageText(project: Project): string {
  const covered = costedRoutes(project).length;
  const leftOut = project.routes.length - covered;
  const rest = ` Leaves out ${countLabel(leftOut, 'route that is', 'routes that are')} not solved.`;
  return `Covers ${countLabel(covered, 'route')}.${leftOut > 0 ? rest : ''}`;
}

export function costLine(line: Omit<CostLine, 'amountMinor'>, currency: string): CostLine {
  const { quantity, unitPrice } = line;
  return { ...line, amountMinor: unitPrice === null ? null : toMinorUnits(quantity * unitPrice, currency) };
}

/** The pipe by the feet used, then each kind of fitting. */
export function costLinesOf({ type, prices, pipeIn, fittings }: Materials, currency: string): CostLine[] {
  const line = (field: PriceField, label: string, quantity: number, per: CostLine['per']): CostLine =>
    costLine({ type, field, label, quantity, per, unitPrice: prices[field] }, currency);
  return [
    line('pipePerFt', 'Pipe', pipeIn / INCHES_PER_FOOT, 'ft'),
    ...fittings.map(({ kind, count }) => line(FITTING_PRICE_FIELDS[kind], FITTING_LABELS[kind], count, 'each')),
  ];
}

/** A bill's cost lines without its cutting plans, which are the slow part. */
export function projectCostLines(project: Project): CostLine[] {
  const materials = materialsOf(project, takeoffsOf(project, costedRoutes(project)));
  return materials.flatMap((group) => costLinesOf(group, project.currency));
}

export function sumLines(lines: readonly CostLine[]): Total {
  const amounts = lines.flatMap(({ amountMinor }) => amountMinor ?? []);
  return {
    amountMinor: amounts.length > 0 ? sumOf(amounts, (amount) => amount) : null,
    isPartial: amounts.length < lines.length,
  };
}

/** `6.883 ft` or `3`. */
export function quantityText({ quantity, per }: CostLine): string {
  return per === 'ft' ? `${Number(quantity.toFixed(3))} ft` : `${quantity}`;
}

/** `$13.77`, `$13.77 (partial)` or `— (partial)`. */
export function totalText({ amountMinor, isPartial }: Total, currency: string): string {
  return formatMoney(amountMinor, currency) + (isPartial ? ' (partial)' : '');
}
