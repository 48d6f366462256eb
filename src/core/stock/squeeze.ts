import { loadOf, type Budget, type Demand, type Pattern } from './demand';

/** A stick with more pieces than this has enough single ones to trade. */
const MOST_PIECES_TO_PAIR = 6;
/** Each trade is the best with this many sticks, taken in turn, so that it costs the same in a job of any size. */
const PARTNERS_PER_TRADE = 20;
const WEIGHT_GROWTH = 2;
/** What making a trade costs, in steps of weighing one. */
const STEPS_PER_TRADE = 300;
/** Lots closer in size than this differ only by rounding error. */
const SAME_SIZE = 1e-9;

interface Contents {
  pattern: Pattern;
  /** Negative while the stick holds too much. */
  room: number;
  /** What it can trade: no piece, each piece and each pair, as places in `pattern`. */
  lots: number[][];
  lotSizes: number[];
}

interface Stick extends Contents {
  /** What an inch too much costs here. It grows when the stick has to force its excess on another, so none comes back. */
  weight: number;
}

interface Trade {
  partner: Stick;
  given: number[];
  taken: number[];
  /** The partner's weighted excess, for each inch of relief. */
  price: number;
}

/** A local search that does away with one stick after another, down to `bound` or until the budget is spent. */
export function squeeze(demand: Demand, patterns: Pattern[], bound: number, budget: Budget): Pattern[] {
  const sticks = patterns.map((pattern) => ({ ...contentsOf(demand, pattern), weight: 1 }));
  let best = patterns;
  while (sticks.length > bound) {
    const [spare] = sticks.sort((a, b) => b.room - a.room).splice(0, 1);
    for (const [place, kind] of spare.pattern.entries()) {
      const stick = sticks[place % sticks.length];
      Object.assign(stick, contentsOf(demand, [...stick.pattern, kind]));
    }
    budget.steps -= 10 * sticks.length;
    if (!tradeUntilAllFit(demand, sticks, budget)) break;
    best = sticks.map(({ pattern }) => pattern);
  }
  return best.filter((pattern) => pattern.length > 0);
}

function tradeUntilAllFit(demand: Demand, sticks: readonly Stick[], budget: Budget): boolean {
  for (const stick of sticks) stick.weight = 1;
  const ring = [...sticks, ...sticks];
  const partnerCount = Math.min(PARTNERS_PER_TRADE, sticks.length);
  let overfull = sticks.filter(isOverfull);
  for (let from = 0; overfull.length > 0; from = (from + partnerCount) % sticks.length) {
    const stick = overfull.reduce((a, b) => (b.room * b.weight < a.room * a.weight ? b : a));
    const trade = budget.steps > 0 && bestTrade(stick, ring.slice(from, from + partnerCount), budget);
    if (!trade) return false;
    const { partner, given, taken, price } = trade;
    const [mine, theirs] = [afterTrade(stick, given, partner, taken), afterTrade(partner, taken, stick, given)];
    Object.assign(stick, contentsOf(demand, mine));
    Object.assign(partner, contentsOf(demand, theirs));
    if (price >= stick.weight) stick.weight = price * WEIGHT_GROWTH;
    overfull = [...overfull.filter((other) => other !== partner), partner].filter(isOverfull);
    budget.steps -= STEPS_PER_TRADE;
  }
  return true;
}

function isOverfull({ room }: Stick): boolean {
  return room < 0;
}

function afterTrade(own: Stick, given: number[], other: Stick, taken: number[]): Pattern {
  return own.pattern.filter((_, place) => !given.includes(place)).concat(taken.map((place) => other.pattern[place]));
}

function contentsOf(demand: Demand, pattern: Pattern): Contents {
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

/** The trade that most lowers the weighted excess or, where none lowers it, the one with the lowest price. */
function bestTrade(stick: Stick, partners: readonly Stick[], budget: Budget): Trade | null {
  const { lotSizes: mine, weight: ownWeight } = stick;
  const excess = -stick.room;
  let best: Trade | null = null;
  let bestPrice = Infinity;
  let bestGain = 0;
  for (const partner of partners) {
    if (partner === stick) continue;
    const { lotSizes: theirs, weight } = partner;
    const free = Math.max(0, partner.room);
    budget.steps -= mine.length * theirs.length;
    for (let given = 1; given < mine.length; given++) {
      for (let taken = 0; taken < theirs.length; taken++) {
        const moved = mine[given] - theirs[taken];
        if (moved < SAME_SIZE) continue;
        const relief = moved < excess ? moved : excess;
        const harm = moved > free ? (moved - free) * weight : 0;
        const gain = relief * ownWeight - harm;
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
