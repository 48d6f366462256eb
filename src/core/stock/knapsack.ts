import type { Budget, Demand, Pattern } from './demand';

/** A pattern must beat the last by this much, which is more than the LP's own error. */
const GAIN = 1e-6;

/**
 * Branch and bound for the patterns whose pieces are worth more than the one stick that they take, the best last.
 * `topValue` is the true maximum only where the budget has not run out.
 */
export function valuablePatterns(
  { capacity, sizes, counts }: Demand,
  values: readonly number[],
  budget: Budget,
): { patterns: Pattern[]; topValue: number } {
  const densities = values.map((value, kind) => value / sizes[kind]);
  const kinds = [...sizes.keys()].filter((kind) => values[kind] > 0).sort((a, b) => densities[b] - densities[a]);
  const patterns: Pattern[] = [];
  const taken: number[] = [];
  const left = [...counts];
  let topValue = 1;

  function extend(from: number, room: number, value: number): void {
    for (let place = from; place < kinds.length && budget.steps-- > 0; place++) {
      const kind = kinds[place];
      if (value + room * densities[kind] <= topValue + GAIN) break;
      if (left[kind] === 0 || sizes[kind] > room) continue;
      taken.push(kind);
      left[kind]--;
      extend(place, room - sizes[kind], value + values[kind]);
      left[kind]++;
      taken.pop();
    }
    if (value > topValue + GAIN) {
      topValue = value;
      patterns.push([...taken]);
    }
  }

  extend(0, capacity, 0);
  return { patterns, topValue: topValue + GAIN };
}
