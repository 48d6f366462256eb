import type { Vec3 } from '../../geometry/vector';
import { isWholeSteps, SLACK, stepAcross } from './grid';
import { HEADINGS, volume, type Heading } from './headings';
import { shortestRun, turnOff, type Ray } from './ray';

/** How many segments before the landing one may change length. */
const ADJUSTABLE_SEGMENTS = 5;

/** A segment, and the range by which its run may change. */
interface Slider {
  readonly heading: Heading;
  readonly least: number;
  readonly most: number;
}

interface Landing {
  /** The ray's corner must stand at this point, or before it on the same line. */
  readonly target: Vec3;
  readonly step: number;
  /** The most by which a segment may change, other than the one that leads to the corner. */
  readonly mostChange: number;
  /** The route up to the target must cost less than this. */
  readonly bound: number;
}

/** The ray itself first, then the segments before it. */
function slidersOf(ray: Ray, mostChange: number, step: number): Slider[] {
  const sliders = [{ heading: ray.heading, least: -SLACK, most: Infinity }];
  for (let link = ray; link.parent && sliders.length <= ADJUSTABLE_SEGMENTS; link = link.parent) {
    const most = link === ray ? Infinity : mostChange;
    const spare = link.run - shortestRun(link.parent, link.turn.takeoff, step);
    sliders.push({ heading: link.parent.heading, least: -Math.min(most, spare) - SLACK, most });
  }
  // A route in one plane has no three independent segments, so a fixed one across the plane makes up the number.
  const leavesPlane = ({ x, y, z }: Heading): boolean => volume(ray.heading, sliders[1].heading, x, y, z) !== 0;
  const normal = sliders.some(({ heading }) => leavesPlane(heading)) ? undefined : HEADINGS.find(leavesPlane);
  if (normal) sliders.push({ heading: normal, least: -SLACK, most: SLACK });
  return sliders;
}

function fits({ least, most }: Slider, change: number, step: number): boolean {
  return change >= least && change <= most && isWholeSteps(change, step);
}

function changed(ray: Ray, changes: readonly number[], index: number): Ray {
  if (!ray.parent || index >= changes.length) return ray;
  const parent = changed(ray.parent, changes, index + 1);
  const isSame = index > 1 && parent === ray.parent && changes[index] === 0;
  return isSame ? ray : turnOff(parent, ray.run + changes[index], ray.turn);
}

/** Every way to bring the ray exactly onto the target by changing the lengths of three segments. */
export function landings(ray: Ray, { target, step: gridStep, mostChange, bound }: Landing): Ray[] {
  const x = target[0] - ray.x;
  const y = target[1] - ray.y;
  const z = target[2] - ray.z;
  const step = stepAcross(x, y, z, gridStep);
  const sliders = slidersOf(ray, mostChange, step);
  const solutions: number[][] = [];
  for (let i = 0; i < sliders.length; i++) {
    const u = sliders[i].heading;
    for (let j = i + 1; j < sliders.length; j++) {
      const v = sliders[j].heading;
      const offPlane = volume(u, v, x, y, z);
      for (let k = j + 1; k < sliders.length; k++) {
        const w = sliders[k].heading;
        const unit = volume(u, v, w.x, w.y, w.z);
        const c = offPlane / unit;
        if (unit === 0 || !fits(sliders[k], c, step)) continue;
        const a = volume(v, w, x, y, z) / unit;
        const b = volume(w, u, x, y, z) / unit;
        const cost = ray.cost + a * u.length + b * v.length + c * w.length;
        if (cost >= bound || !fits(sliders[i], a, step) || !fits(sliders[j], b, step)) continue;
        const changes = new Array<number>(sliders.length).fill(0);
        changes[i] = a;
        changes[j] = b;
        changes[k] = c;
        if (!isAmong(changes, solutions)) solutions.push(changes);
      }
    }
  }
  return solutions.map((changes) => changed(ray, changes, 1));
}

function isAmong(changes: readonly number[], known: readonly number[][]): boolean {
  return known.some((other) => other.every((change, index) => Math.abs(change - changes[index]) < SLACK));
}
