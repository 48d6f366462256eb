import { totalSizeOf, wholeSticks, type Demand } from './demand';

const MOST_SHARES = 12;

/** No plan uses fewer sticks than this. */
export function lowerBound(demand: Demand): number {
  let bound = boundByWaste(demand);
  for (let shares = 1; shares <= MOST_SHARES; shares++) bound = Math.max(bound, boundByShares(demand, shares));
  return wholeSticks(bound);
}

/** Martello and Toth: leave out the pieces below some size, and count a whole stick for each that has no room for it. */
function boundByWaste(demand: Demand): number {
  const { capacity, sizes, counts } = demand;
  let needed = totalSizeOf(demand);
  let most = needed;
  let long = 0;
  for (let short = sizes.length - 1; short >= 0 && sizes[short] <= capacity / 2; short--) {
    for (; sizes[long] > capacity - sizes[short]; long++) needed += (capacity - sizes[long]) * counts[long];
    most = Math.max(most, needed);
    needed -= sizes[short] * counts[short];
  }
  return most / capacity;
}

/** Fekete and Schepers: a stick holds at most `shares` lengths that are each over 1 / (shares + 1) of it. */
function boundByShares({ capacity, sizes, counts }: Demand, shares: number): number {
  const sharesIn = (size: number): number => Math.ceil((size * (shares + 1)) / capacity) - 1;
  return sizes.reduce((total, size, kind) => total + sharesIn(size) * counts[kind], 0) / shares;
}
