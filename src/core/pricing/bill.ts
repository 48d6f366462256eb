import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { cuttingPlanOf, type CuttingPlan } from '../stock/cuttingPlan';
import { materialsOf, type Materials } from '../takeoff/materials';
import { takeoffsOf, type RouteTakeoff } from '../takeoff/routeTakeoff';
import { feetText } from '../takeoff/text';
import { costLine, costLinesOf, sumLines, type CostLine, type Total } from './cost';

export interface BillGroup extends Materials {
  plan: CuttingPlan;
  /** The pipe by the feet used, then the fittings. */
  costLines: CostLine[];
  /** The same, with the pipe as whole sticks. */
  wholeStickLines: CostLine[];
  /** What to buy: sticks, the fittings in use, and hangers. */
  shoppingLines: CostLine[];
}

/** All that Review, the shopping list and the exports print. Each total is the sum of the groups' lines of its name. */
export interface Bill {
  currency: string;
  takeoffs: RouteTakeoff[];
  /** One for each material and size. */
  groups: BillGroup[];
  cost: Total;
  wholeStickCost: Total;
  shoppingCost: Total;
}

/** The plan depends on `unit`, since pieces are cut to their lengths as shown. */
export function billOf(project: Project, routes: readonly Route[], unit: LengthUnit): Bill {
  const { currency } = project;
  const takeoffs = takeoffsOf(project, routes);
  const groups = materialsOf(project, takeoffs).map((materials) => billGroupOf(materials, currency, unit));
  return {
    ...{ currency, takeoffs, groups },
    cost: sumLines(groups.flatMap(({ costLines }) => costLines)),
    wholeStickCost: sumLines(groups.flatMap(({ wholeStickLines }) => wholeStickLines)),
    shoppingCost: sumLines(groups.flatMap(({ shoppingLines }) => shoppingLines)),
  };
}

function billGroupOf(materials: Materials, currency: string, unit: LengthUnit): BillGroup {
  const { type, prices, hangerCount } = materials;
  const plan = cuttingPlanOf(materials, unit);
  const costLines = costLinesOf(materials, currency);
  const each = (field: CostLine['field'], label: string, quantity: number, unitPrice: number | null): CostLine =>
    costLine({ type, field, label, quantity, unitPrice, per: 'each' }, currency);

  const stickPrice = prices.pipePerFt === null ? null : prices.pipePerFt * prices.stockLenFt;
  const sticks = each('pipePerFt', `${feetText(plan.stockIn, unit)} stick`, plan.sticks.length, stickPrice);
  const wholeStickLines = costLines.map((line) => (line.field === 'pipePerFt' ? sticks : line));
  const hangers = each('hanger', 'Hanger', hangerCount, prices.hanger);
  const shoppingLines = [...wholeStickLines, hangers].filter(({ quantity }) => quantity > 0);
  return { ...materials, plan, costLines, wholeStickLines, shoppingLines };
}
