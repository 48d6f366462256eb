import { solve } from 'yalps';

import { wholeSticks, type Budget, type Demand, type Pattern } from './demand';
import { fillSticks } from './fill';
import { valuablePatterns } from './knapsack';

/** How many pieces of each kind one stick gives. */
type Yield = number[];

const OBJECTIVE = -1;
const NEW_PATTERNS_PER_ROUND = 4;

/**
 * Gilmore and Gomory's column generation, for jobs where a few lengths repeat: finds how often to cut each pattern if
 * sticks came in fractions, cuts the whole ones, and fills sticks with the rest. No plan beats `bound`.
 */
export function mixPatterns(
  demand: Demand,
  seeds: readonly Pattern[],
  budget: Budget,
): { sticks: Pattern[]; bound: number } {
  const yieldOf = (pattern: Pattern): Yield => demand.sizes.map((_, kind) => pattern.filter((k) => k === kind).length);
  const yields = [...new Map(seeds.map((pattern) => [pattern.join(), pattern])).values()].map(yieldOf);
  let bound = 0;
  while (budget.steps > 0 && bound < seeds.length) {
    budget.steps -= yields.length * demand.sizes.length * (demand.sizes.length / 4 + 10);
    const { values, total } = pieceValues(demand, yields);
    const { patterns, topValue } = valuablePatterns(demand, values, budget);
    // Farley: scaled so that no pattern is worth over one stick, the values bound every plan.
    if (budget.steps > 0) bound = Math.max(bound, wholeSticks(total / topValue));
    if (patterns.length === 0) break;
    yields.push(...patterns.slice(-NEW_PATTERNS_PER_ROUND).map(yieldOf));
  }
  return { sticks: cutWholePatterns(demand, yields), bound };
}

/** The dual LP: the share of a stick that each kind of piece is worth. */
function pieceValues({ counts }: Demand, yields: readonly Yield[]): { values: number[]; total: number } {
  const { variables } = solve<number, number>({
    direction: 'maximize',
    objective: OBJECTIVE,
    constraints: yields.map((_, row) => [row, { max: 1 }] as const),
    variables: counts.map(
      (count, kind) => [kind, [[OBJECTIVE, count], ...yields.map((each) => each[kind]).entries()]] as const,
    ),
  });
  const solved = new Map(variables);
  const values = counts.map((_, kind) => solved.get(kind) ?? 0);
  return { values, total: values.reduce((total, value, kind) => total + value * counts[kind], 0) };
}

function cutWholePatterns(demand: Demand, yields: readonly Yield[]): Pattern[] {
  const { variables } = solve<number, number>({
    direction: 'minimize',
    objective: OBJECTIVE,
    constraints: demand.counts.map((count, kind) => [kind, { min: count }] as const),
    variables: yields.map((each, index) => [index, [[OBJECTIVE, 1], ...each.entries()]] as const),
  });
  const left = [...demand.counts];
  const sticks: Pattern[] = [];
  for (const [index, times] of variables) {
    for (let time = 1; time <= times; time++) {
      // The LP may cut more of a kind than is wanted.
      const pattern = yields[index].flatMap((count, kind) => Array<number>(Math.min(count, left[kind])).fill(kind));
      for (const kind of pattern) left[kind]--;
      if (pattern.length > 0) sticks.push(pattern);
    }
  }
  return [...sticks, ...fillSticks({ ...demand, counts: left })];
}
