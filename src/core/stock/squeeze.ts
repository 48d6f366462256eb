import { loadOf, type Budget, type Demand, type Pattern } from './demand';

/** A stick with more pieces than this has enough single ones to trade. */
const MOST_PIECES_TO_PAIR = 6;
const WEIGHT_GROWTH = 2;

interface Stick {
  pattern: Pattern;
  /** Negative while it holds too much. */
  room: number;
  /** What an inch too much costs here. It grows each time the stick passes its excess on, so none comes straight back. */
  weight: number;
  /** What it can trade: no piece, each piece and each pair, as places in `pattern`. */
  lots: number[][];
  lotSizes: number[];
}

interface Trade {
  partner: Stick;
  given: number[];
  taken: number[];
  /** The partner's weighted excess, for each inch of relief. */
  price: number;
}

/** Deals the emptiest stick's pieces out to the others, then trades pieces until none holds too much. Null if that fails. */
export function withOneStickFewer(demand: Demand, patterns: readonly Pattern[], budget: Budget): Pattern[] | null {
  const [spare, ...sticks] = patterns
    .map((pattern) => ({ weight: 1, ...holding(demand, pattern) }))
    .sort((a, b) => b.room - a.room);
  for (const kind of spare.pattern) {
    const roomiest = sticks.reduce((best, stick) => (stick.room > best.room ? stick : best));
    Object.assign(roomiest, holding(demand, [...roomiest.pattern, kind]));
  }

  while (budget.steps > 0) {
    const overfull = sticks.filter(({ room }) => room < 0);
    if (overfull.length === 0) return sticks.map(({ pattern }) => pattern);
    const stick = overfull.reduce((a, b) => (b.room * b.weight < a.room * a.weight ? b : a));
    const trade = cheapestTrade(stick, sticks, budget);
    if (!trade) return null;
    const { partner, given, taken, price } = trade;
    const patternAfter = (own: Stick, out: number[], other: Stick, into: number[]): Pattern => [
      ...own.pattern.filter((_, place) => !out.includes(place)),
      ...into.map((place) => other.pattern[place]),
    ];
    const [mine, theirs] = [patternAfter(stick, given, partner, taken), patternAfter(partner, taken, stick, given)];
    Object.assign(stick, holding(demand, mine), {
      weight: price >= stick.weight ? price * WEIGHT_GROWTH : stick.weight,
    });
    Object.assign(partner, holding(demand, theirs));
    budget.steps -= 300;
  }
  return null;
}

function holding(demand: Demand, pattern: Pattern): Omit<Stick, 'weight'> {
  const lots: number[][] = [[]];
  const lotSizes = [0];
  pattern.forEach((kind, place) => {
    lots.push([place]);
    lotSizes.push(demand.sizes[kind]);
    for (let other = 0; other < place && pattern.length <= MOST_PIECES_TO_PAIR; other++) {
      lots.push([other, place]);
      lotSizes.push(demand.sizes[kind] + demand.sizes[pattern[other]]);
    }
  });
  return { pattern, room: demand.capacity - loadOf(demand, pattern), lots, lotSizes };
}

function cheapestTrade(stick: Stick, sticks: readonly Stick[], budget: Budget): Trade | null {
  const excess = -stick.room;
  const mine = stick.lotSizes;
  let best: Trade | null = null;
  let bestPrice = Infinity;
  let bestGain = 0;
  for (const partner of sticks) {
    if (partner === stick) continue;
    const { lotSizes: theirs, weight } = partner;
    const free = Math.max(0, partner.room);
    budget.steps -= mine.length * theirs.length;
    for (let given = 1; given < mine.length; given++) {
      for (let taken = 0; taken < theirs.length; taken++) {
        const moved = mine[given] - theirs[taken];
        if (moved < 1e-9) continue;
        const relief = moved < excess ? moved : excess;
        const harm = moved > free ? (moved - free) * weight : 0;
        const gain = relief * stick.weight - harm;
        if (gain > bestGain || (bestGain === 0 && harm < bestPrice * relief)) {
          bestGain = Math.max(0, gain);
          bestPrice = harm / relief;
          best = { partner, given: stick.lots[given], taken: partner.lots[taken], price: bestPrice };
        }
      }
    }
  }
  return best;
}
