import FlatQueue from 'flatqueue';

import type { Vec3 } from '../../geometry/vector';
import type { Job } from '../plan/job';
import type { Port } from '../plan/ports';
import type { Guide } from '../space/guide';
import { turnOffRay } from './aim';
import type { Best } from './best';
import { Coverage } from './coverage';
import { dodge } from './dodge';
import { Estimator } from './estimate';
import { finish } from './finish';
import { SLACK } from './grid';
import type { Kit } from './kit';
import { meet } from './meet';
import { meetsOwnPipe } from './ownPipe';
import { firstTurn, type Ray } from './ray';

export interface Manner {
  /** How much more the estimate counts than the cost so far. At 0 the search is plain A*. */
  readonly greed: number;
  readonly laneWidth: number;
  /** The estimate can run high, so rays that promise this many elbows more than the best route are still followed. */
  readonly doubt: number;
}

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
  readonly raysByPlane = new Map<number, Ray[]>();
  private readonly queue = new FlatQueue<Ray>();
  private readonly side: Side;
  private readonly coverage: Coverage;
  private readonly doubt: number;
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
    this.doubt = manner.doubt * job.kit.leastTurnCost;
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
      const ray = this.queue.pop();
      if (!ray) break;
      if (ray.promise >= this.bound()) continue;
      count++;
      if (ray.stage === 'STOPPED' && ray.stop) dodge(this, ray, ray.stop);
      else if (this.lay(ray)) this.expand(ray, opposite);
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
    return this.best.cost + this.doubt;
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
    const { heading } = ray;
    if (promise >= this.bound() || (this.goal.z - ray.z - run * heading.z) * this.slope < -SLACK) return;
    ray.promise = this.side.guide ? promise + this.side.guide.detourOf(ray, run) : promise;
    const estimate = ray.promise - ray.cost - run * heading.length;
    if (ray.promise < this.bound()) this.queue.push(ray, ray.promise + this.greed * estimate);
  }

  /** Casts the ray and any of its ancestors that are new. False if the route is blocked before its corner. */
  lay(ray: Ray): boolean {
    const { parent } = ray;
    if (ray.stage !== 'NEW' || !parent) return true;
    const isParentNew = parent.stage === 'NEW';
    if (!this.lay(parent)) return false;
    if (ray.run > parent.reach) {
      if (isParentNew) this.awaitDodge(parent);
      return false;
    }
    if (meetsOwnPipe(parent, ray, this.side.from, this.side.to, this.job.scene.pipe.outsideDiaIn)) return false;
    this.job.field.cast(ray);
    ray.stage = 'CAST';
    return true;
  }

  /** Queues the ray once more, to dodge what stops it if going that far proves worthwhile. */
  awaitDodge(ray: Ray): void {
    const { stop } = ray;
    if (!stop || !ray.parent || (typeof stop.blocker === 'string' && ray.reach > 0)) return;
    ray.stage = 'STOPPED';
    const run = Math.max(ray.reach, firstTurn(ray, this.kit.leastTakeoff, this.kit.step));
    const promise = this.promiseAt(ray, run);
    if (promise < this.bound() && this.coverage.claimDodge(ray, stop, promise)) this.enqueue(ray, run, promise);
  }

  private expand(ray: Ray, opposite: Search): void {
    const run = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
    const claim = run > ray.reach && ray.parent ? null : this.coverage.claim(ray, run);
    if (claim === 'CLAIMED') {
      finish(this, ray);
      meet(this, opposite, ray);
      turnOffRay(this, ray);
    }
    if (claim !== 'OUTRUN') this.awaitDodge(ray);
  }

  private promiseAt({ x, y, z, heading, cost }: Ray, run: number): number {
    const estimate = this.estimator.from(x + run * heading.x, y + run * heading.y, z + run * heading.z, heading);
    return cost + run * heading.length + estimate;
  }
}
