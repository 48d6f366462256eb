import { isWholeSteps, SLACK, stepAcross } from './grid';
import { HEADINGS, LINE_COUNT, reverse, volume, type Heading } from './headings';
import type { Turn } from './kit';
import { cornersTo, positionAlong, turnOff, type Ray } from './ray';
import type { Search } from './search';

const isSquareTo = (a: Heading, b: Heading): boolean => a.x * b.x + a.y * b.y + a.z * b.z === 0;

/** For each heading, the normals of the planes in which an elbow can turn off it. */
const PLANES = HEADINGS.map((heading) => HEADINGS.slice(0, LINE_COUNT).filter((normal) => isSquareTo(normal, heading)));

/** Joins two rays in one plane with an elbow where they cross, if both reach that far. */
function join(search: Search, ray: Ray, turn: Turn, other: Ray, normal: Heading): void {
  const { heading } = ray;
  const x = other.x - ray.x;
  const y = other.y - ray.y;
  const z = other.z - ray.z;
  const unit = volume(heading, turn.heading, normal.x, normal.y, normal.z);
  const run = volume(turn.heading, normal, x, y, z) / unit;
  if (run > ray.reach || run * heading.length < ray.turn.lead + turn.takeoff - SLACK) return;
  const otherRun = volume(normal, heading, x, y, z) / unit;
  if (otherRun > other.reach || otherRun * other.heading.length < other.turn.lead + turn.takeoff - SLACK) return;

  const cost = ray.cost + run * heading.length + turn.cost + otherRun * other.heading.length + other.cost;
  const isInPlane = Math.abs(normal.x * x + normal.y * y + normal.z * z) < SLACK;
  if (cost < search.best.cost && isInPlane && isWholeSteps(run, stepAcross(x, y, z, search.kit.step))) {
    search.offer([...cornersTo(turnOff(ray, run, turn)), ...cornersTo(other).reverse()], cost);
  }
}

/** Files the ray by the planes that it lies in, and joins it to those that the opposite search has filed there. */
export function meet(search: Search, opposite: Search, ray: Ray): void {
  const turns = search.kit.turns[ray.heading.index];
  for (const normal of PLANES[ray.heading.index]) {
    const plane = Math.round(positionAlong(ray, normal) * 64) * LINE_COUNT + normal.index;
    let filed = search.raysByPlane.get(plane);
    if (!filed) search.raysByPlane.set(plane, (filed = new Array(HEADINGS.length)));
    (filed[ray.heading.index] ??= []).push(ray);

    const across = opposite.raysByPlane.get(plane);
    for (let index = 0; across && index < turns.length; index++) {
      const others = across[reverse(turns[index].heading).index];
      if (others) for (const other of others) join(search, ray, turns[index], other, normal);
    }
  }
}
