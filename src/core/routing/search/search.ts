import FlatQueue from 'flatqueue';

import type { Vec3 } from '../../geometry/vector';
import type { Job } from '../plan/job';
import type { Port } from '../plan/ports';
import type { Guide } from '../space/guide';
import { turnOffRay } from './aim';
import type { Best } from './best';
import { Coverage } from './coverage';
import { Crowding } from './crowding';
import { dodge } from './dodge';
import { Estimator } from './estimate';
import { finish } from './finish';
import { SLACK } from './grid';
import type { Kit } from './kit';
import type { Manner } from './manner';
import { meet } from './meet';
import { meetsOwnPipe } from './ownPipe';
import { endsInWriggle, firstTurn, type Ray } from './ray';

interface Side {
  readonly from: Port;
  readonly to: Port;
  readonly isBackward: boolean;
  readonly guide: Guide | null;
}

/** A* over rays, from one port toward another. */
export class Search {
  readonly job: Job;
  readonly kit: Kit;
  readonly goal: Ray;
  readonly best: Best;
  readonly estimator: Estimator;
  /** The only way that the route may go vertically, or 0 if it may go both. */
  readonly slope: number;
  /** For each plane, its rays by heading. */
  readonly raysByPlane = new Map<number, (Ray[] | undefined)[]>();
  private readonly queue = new FlatQueue<Ray>();
  private readonly side: Side;
  private readonly coverage: Coverage;
  private readonly crowding: Crowding | null;
  private readonly diameter: number;
  private readonly leeway: number;
  private greed: number;

  constructor(job: Job, side: Side, manner: Manner, best: Best) {
    this.job = job;
    this.kit = job.kit;
    this.goal = side.to.ray;
    this.best = best;
    this.estimator = new Estimator(job.kit, this.goal);
    this.slope = job.scene.neverRise ? (side.isBackward ? 1 : -1) : 0;
    this.side = side;
    this.coverage = new Coverage(side.from.ray, this.goal, manner.laneWidth);
    this.crowding = manner.blockWidth > 0 ? new Crowding(side.from.ray, manner.blockWidth) : null;
    this.diameter = job.scene.pipe.outsideDiaIn;
    this.leeway = manner.leeway;
    this.greed = manner.greed;
    this.queue.push(side.from.ray, 0);
  }

  get isExhausted(): boolean {
    return this.queue.length === 0;
  }

  /** Expands up to `limit` nodes, and returns how many. */
  run(limit: number, opposite: Search): number {
    let count = 0;
    while (count < limit) {
      const key = this.queue.values[0];
      const ray = this.queue.pop();
      if (!ray) break;
      if (ray.promise >= this.bound()) continue;
      const setback = this.crowding?.visit(ray) ?? 0;
      if (setback > 0) {
        this.queue.push(ray, key + this.greed * setback);
        continue;
      }
      count++;
      if (ray.stage === 'STOPPED' && ray.stop) dodge(this, ray, ray.stop);
      else if (this.lay(ray, ray.promise)) this.expand(ray, opposite);
    }
    return count;
  }

  scaleGreed(factor: number): void {
    const rays = this.queue.ids.slice(0, this.queue.length);
    const keys = this.queue.values.slice();
    this.greed *= factor;
    this.queue.clear();
    rays.forEach((ray, index) => {
      if (ray.promise < this.bound()) this.queue.push(ray, ray.promise + (keys[index] - ray.promise) * factor);
    });
  }

  /** What a ray's promise must stay under. */
  bound(): number {
    return this.best.cost + this.leeway;
  }

  offer(corners: Vec3[], cost: number): void {
    this.best.offer(this.side.isBackward ? corners.reverse() : corners, cost);
  }

  consider(ray: Ray): void {
    const run = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
    this.enqueue(ray, run, this.promiseAt(ray, run));
  }

  /** `promise` is the ray's through empty space, from `run` along it. */
  enqueue(ray: Ray, run: number, promise: number): void {
    const { guide } = this.side;
    this.push(ray, run, guide ? promise + guide.detourOf(ray, run) : promise);
  }

  /** Casts the ray and any of its ancestors that are new. False if the route is blocked before its corner. */
  lay(ray: Ray, promise: number): boolean {
    const { parent } = ray;
    if (ray.stage !== 'NEW' || !parent) return true;
    const isParentNew = parent.stage === 'NEW';
    if (!this.lay(parent, promise)) return false;
    if (ray.run > parent.reach) {
      if (isParentNew) this.awaitDodge(parent, promise);
      return false;
    }
    if (meetsOwnPipe(parent, ray, this.side.from, this.side.to, this.diameter)) return false;
    this.job.field.cast(ray);
    ray.stage = 'CAST';
    return true;
  }

  /**
   * Queues the ray once more, to dodge what stops it if going that far proves worthwhile. The guide is not asked
   * again, since the dodged route never comes to the dead end at which this one stops.
   */
  awaitDodge(ray: Ray, promiseSoFar: number): void {
    const { stop } = ray;
    if (!stop || !ray.parent || (typeof stop.blocker === 'string' && ray.reach > 0)) return;
    ray.stage = 'STOPPED';
    const run = Math.max(ray.reach, firstTurn(ray, this.kit.leastTakeoff, this.kit.step));
    const promise = this.promiseAt(ray, run);
    if (promise < this.bound() && this.coverage.claimDodge(ray, stop, promise)) {
      this.push(ray, run, Math.max(promise, promiseSoFar));
    }
  }

  private push(ray: Ray, run: number, promise: number): void {
    const { heading } = ray;
    if (promise >= this.bound() || (this.goal.z - ray.z - run * heading.z) * this.slope < -SLACK) return;
    ray.promise = promise;
    this.queue.push(ray, promise + this.greed * (promise - ray.cost - run * heading.length));
  }

  private expand(ray: Ray, opposite: Search): void {
    const run = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
    const claim = run > ray.reach && ray.parent ? null : this.coverage.claim(ray, run);
    if (claim === 'CLAIMED') {
      finish(this, ray);
      meet(this, opposite, ray);
      const isImproving = this.greed > 0 && this.best.corners !== null;
      if (!isImproving || !endsInWriggle(ray, this.kit.step)) turnOffRay(this, ray);
    }
    if (claim !== 'OUTRUN') this.awaitDodge(ray, ray.promise);
  }

  private promiseAt({ x, y, z, heading, cost }: Ray, run: number): number {
    const spent = cost + run * heading.length;
    const limit = this.bound() - spent;
    return spent + this.estimator.from(x + run * heading.x, y + run * heading.y, z + run * heading.z, heading, limit);
  }
}
