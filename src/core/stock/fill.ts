import type { Demand, Pattern } from './demand';

interface Effort {
  /** How many other pieces to try on each stick. With none, this is first-fit decreasing. */
  retries: number;
  /** A stick with no more than this left over is full enough. */
  slack: number;
}

/** Fills one stick at a time: the longest piece left, then whichever others leave the least over. */
export function fillSticks(demand: Demand, effort: Effort = { retries: 0, slack: 0 }): Pattern[] {
  const left = [...demand.counts];
  const kinds = [...left.keys()].filter((kind) => left[kind] > 0);
  const sticks: Pattern[] = [];
  while (kinds.length > 0) {
    const pattern = fullestStick(demand, kinds, left, effort);
    sticks.push(pattern);
    for (const kind of pattern) {
      if (--left[kind] === 0) kinds.splice(firstThatFits(demand, kinds, 0, demand.sizes[kind]), 1);
    }
  }
  return sticks;
}

function fullestStick(demand: Demand, kinds: readonly number[], left: number[], effort: Effort): Pattern {
  const shortest = demand.sizes[kinds[kinds.length - 1]];
  const taken: number[] = [];
  let best = { pattern: taken, room: Infinity };
  let retries = effort.retries;

  function take(place: number, roomBefore: number): void {
    const kind = kinds[place];
    const room = roomBefore - demand.sizes[kind];
    taken.push(kind);
    left[kind]--;
    let next = firstThatFits(demand, kinds, left[kind] > 0 ? place : place + 1, room);
    if (next === kinds.length && room < best.room) best = { pattern: [...taken], room };
    while (next < kinds.length) {
      const isRetry = best.room !== Infinity;
      if (isRetry && (best.room <= effort.slack || retries-- <= 0)) break;
      take(next, room);
      // A shorter piece can do better only if it leaves room for one more.
      next = firstThatFits(demand, kinds, next + 1, room - shortest);
    }
    left[kind]++;
    taken.pop();
  }

  take(0, demand.capacity);
  return best.pattern;
}

function firstThatFits({ sizes }: Demand, kinds: readonly number[], from: number, room: number): number {
  let low = from;
  let high = kinds.length;
  if (low === high || sizes[kinds[low]] <= room) return low;
  if (sizes[kinds[high - 1]] > room) return high;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sizes[kinds[middle]] > room) low = middle + 1;
    else high = middle;
  }
  return low;
}
