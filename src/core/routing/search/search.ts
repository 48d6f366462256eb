import FlatQueue from 'flatqueue';
import type { Vec3 } from '../../geometry/vector';
import { segmentsWithin, type Segment } from '../../geometry/segment';
import { Coverage } from './coverage';
import { Estimator, SPLITS } from './estimate';
import { lowOf, type Field } from './field';
import { isWholeSteps, SLACK, stepsDown, stepsUp } from './grid';
import { HEADINGS, reverse, type Heading } from './headings';
import type { Kit, Turn } from './kit';
import { cornersTo, firstTurn, shortestRun, turnOff, type Ray } from './ray';
import { T } from './tune';

export interface Best {
  cost: number;
  corners: Vec3[] | null;
}

function det(
  a: { x: number; y: number; z: number },
  b: { x: number; y: number; z: number },
  x: number,
  y: number,
  z: number,
): number {
  return x * (a.y * b.z - a.z * b.y) + y * (a.z * b.x - a.x * b.z) + z * (a.x * b.y - a.y * b.x);
}

export class Search {
  queue = new FlatQueue<Ray>();
  est: Estimator;
  seen = new Set<number>();
  cover: Coverage;
  arrival: Heading;
  constructor(
    public kit: Kit,
    public field: Field,
    root: Ray,
    public goal: Ray,
    public weight: number,
    merge: number,
    public best: Best,
    public offer: (corners: Vec3[], cost: number) => void,
  ) {
    this.est = new Estimator(kit, goal);
    this.cover = new Coverage(merge || 1e-3);
    this.arrival = reverse(goal.heading);
    this.queue.push({ ...root, stage: 'CAST' }, 0);
  }

  remaining(ray: Ray, run: number): number {
    const { heading } = ray;
    return this.est.from(ray.x + run * heading.x, ray.y + run * heading.y, ray.z + run * heading.z, heading);
  }

  push(ray: Ray, run: number, remaining: number): void {
    const cost = ray.cost + run * ray.heading.length;
    if (cost + remaining < this.best.cost - 1e-6 + T.over) this.queue.push(ray, cost + this.weight * remaining);
  }

  add(ray: Ray): void {
    const run = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
    this.push(ray, run, this.remaining(ray, run));
  }

  /** returns the last ray that could be laid */
  lay(ray: Ray): boolean {
    if (ray.stage !== 'NEW') return true;
    const parent = ray.parent!;
    const fresh = parent.stage === 'NEW';
    if (!this.lay(parent)) return false;
    if (ray.run > parent.reach) {
      if (fresh) this.awaitDodge(parent);
      return false;
    }
    this.field.cast(ray);
    ray.stage = 'CAST';
    return true;
  }

  awaitDodge(ray: Ray): void {
    ray.stage = 'TURNED';
    if (!ray.stop || !ray.parent) return;
    const first = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
    if (typeof ray.stop.blocker === 'string' && ray.reach > 0) return;
    let key = ray.heading.index;
    key = Math.imul(key + Math.round(ray.x * 1024), 0x9e3779b1);
    key = Math.imul((key ^ (key >>> 15)) + Math.round(ray.y * 1024), 0x85ebca77);
    key = Math.imul((key ^ (key >>> 15)) + Math.round(ray.z * 1024), 0xc2b2ae3d);
    key = (key >> 2) ^ (ray.parent.heading.index * 32 + (ray.parent.parent?.heading.index ?? 0));
    if (this.seen.has(key)) return;
    this.seen.add(key);
    const run = Math.max(first, ray.reach);
    this.push(ray, run, this.remaining(ray, run));
  }

  run(nodes: number): boolean {
    for (let n = 0; n < nodes; n++) {
      if (this.weight < 1.001 && this.queue.peekValue()! > this.best.cost + T.over) return true;
      const ray = this.queue.pop();
      if (!ray) return true;
      T.pops++;
      if (ray.stage === 'TURNED') {
        this.dodge(ray);
        continue;
      }
      const first = firstTurn(ray, this.kit.leastTakeoff, this.kit.step);
      const promise = ray.cost + first * ray.heading.length + this.remaining(ray, first);
      if (promise > this.best.cost - 1e-6 + T.over) continue;
      if (!this.lay(ray)) continue;
      if (ray.reach >= first) {
        const covered = this.cover.claim(ray, first, promise);
        if (covered === 2) continue;
        if (!covered) this.expand(ray);
      }
      this.awaitDodge(ray);
    }
    return false;
  }

  expand(ray: Ray): void {
    T.exp++;
    const { kit, est } = this;
    const { step } = kit;
    const { heading } = ray;
    let sx = 0,
      sy = 0,
      sz = 0,
      slack = 0;
    const elastic: Ray[] = [];
    let link = ray;
    for (let up = 0; up < 4 && link.parent; up++, link = link.parent) {
      if (link.stretch > 0) {
        const h = link.parent.heading;
        sx += h.x * link.stretch;
        sy += h.y * link.stretch;
        sz += h.z * link.stretch;
        slack += h.length * link.stretch;
        elastic.push(link);
      }
    }
    const latest = stepsDown(ray.reach - SLACK, step);
    const turns = kit.turns[heading.index];
    for (let i = 0; i < turns.length; i++) {
      const turn = turns[i];
      const next = turn.heading;
      const run = firstTurn(ray, turn.takeoff, step);
      const probe = turnOff(ray, run, turn);
      if (next === this.arrival) this.finish(probe);
      if (run > ray.reach) continue;
      const first = shortestRun(probe, kit.leastTakeoff, step);
      this.push(probe, first, this.remaining(probe, first));
      if (slack > 0)
        est.from(probe.x + first * next.x - sx, probe.y + first * next.y - sy, probe.z + first * next.z - sz, next);
      const { view, runs } = est;
      let need = 0;
      for (let e = 0; e < elastic.length; e++) need |= 1 << view[elastic[e].parent!.heading.index];
      const own = view[heading.index];
      if (need >= 64 || (need === 0 && own >= 6)) continue;
      let clamped = false;
      for (let split = 0; split < est.splitCount; split += 3) {
        if (runs[split] < -SLACK) continue;
        let used = 0,
          stretch = 0;
        for (let p = split; p < split + 3; p++)
          if (runs[p] > SLACK) {
            used |= 1 << SPLITS[p];
            if (SPLITS[p] === own && !(need & (1 << own))) stretch = runs[p];
          }
        if ((used & need) !== need || (need === 0 && stretch === 0)) continue;
        const total = probe.cost - slack + first * next.length + est.price(split, next, need | (1 << own));
        if (total > this.best.cost - 1e-6 + T.over) continue;
        if (run + stretch > ray.reach) {
          clamped = true;
          continue;
        }
        const snap =
          split === 24 && isWholeSteps(runs[0], step) && isWholeSteps(runs[1], step) && isWholeSteps(runs[2], step)
            ? step
            : 0;
        stretch = stepsDown(stretch, snap);
        const base = need ? this.restretch(ray, elastic[elastic.length - 1], split, snap) : ray;
        if (base === ray && stretch === 0) continue;
        const child = turnOff(base, run + stretch, turn);
        child.stretch = stretch;
        this.push(child, first, total - child.cost - first * next.length);
      }
      if (clamped && latest > run) this.add(turnOff(slack > 0 ? this.pinned(ray, 4) : ray, latest, turn));
    }
  }

  pinned(ray: Ray, up: number): Ray {
    if (up === 0 || !ray.parent) return ray;
    const parent = this.pinned(ray.parent, up - 1);
    if (parent === ray.parent && ray.stretch === 0) return ray;
    const copy = turnOff(parent, ray.run, ray.turn);
    copy.stage = 'CAST';
    copy.reach = ray.reach;
    copy.stop = ray.stop;
    copy.earliestTurn = ray.earliestTurn;
    return copy;
  }

  restretch(ray: Ray, top: Ray, split: number, snap: number): Ray {
    const parent = ray === top ? ray.parent! : this.restretch(ray.parent!, top, split, snap);
    let stretch = 0;
    if (ray.stretch > 0) {
      const along = this.est.view[parent.heading.index];
      for (let p = split; p < split + 3; p++) if (SPLITS[p] === along) stretch = stepsDown(this.est.runs[p], snap);
    }
    if (parent === ray.parent && Math.abs(stretch - ray.stretch) < SLACK) return ray;
    const copy = turnOff(parent, ray.run - ray.stretch + stretch, ray.turn);
    copy.stretch = stretch;
    return copy;
  }

  finish(last: Ray): void {
    const { goal, kit } = this;
    const { step } = kit;
    const tail = shortestRun(goal, last.turn.takeoff, step);
    const e = last.heading;
    const x = goal.x - last.x - tail * e.x,
      y = goal.y - last.y - tail * e.y,
      z = goal.z - last.z - tail * e.z;
    const snap = isWholeSteps(x, step) && isWholeSteps(y, step) && isWholeSteps(z, step) ? step : 0;
    const nudge = T.nudge * kit.shortestRuns[0];
    const hs = [e],
      lo = [shortestRun(goal, last.turn.takeoff, snap) - tail - SLACK],
      hi = [Infinity];
    for (let link = last; link.parent && hs.length <= T.fdepth + 1; link = link.parent) {
      const free = hs.length === 1;
      hs.push(link.parent.heading);
      lo.push(
        Math.max(free ? -Infinity : -nudge, shortestRun(link.parent, link.turn.takeoff, snap) - link.run - SLACK),
      );
      hi.push(free ? Infinity : nudge);
    }
    const base = last.cost + tail * e.length;
    const n = hs.length;
    if (Math.abs(det(e, hs[1], x, y, z)) > 3 * nudge) return;
    T.fins++;
    if (n === 2 || true) {
      // coplanar: use the normal as a third, fixed, direction
      const a = hs[1];
      hs.push({ ...e, x: e.y * a.z - e.z * a.y, y: e.z * a.x - e.x * a.z, z: e.x * a.y - e.y * a.x });
      lo.push(-SLACK);
      hi.push(SLACK);
    }
    for (let i = 0; i < hs.length; i++)
      for (let j = i + 1; j < hs.length; j++)
        for (let k = j + 1; k < hs.length; k++) {
          const d = det(hs[i], hs[j], hs[k].x, hs[k].y, hs[k].z);
          if (d === 0) continue;
          const c = det(hs[i], hs[j], x, y, z) / d;
          if (
            c < lo[k] ||
            c > hi[k] ||
            (k < n && Math.abs(c) < SLACK && det(hs[i], hs[j], hs[n].x, hs[n].y, hs[n].z) !== 0)
          )
            continue;
          const a = det(hs[j], hs[k], x, y, z) / d;
          if (a < lo[i] || a > hi[i]) continue;
          const b = det(hs[k], hs[i], x, y, z) / d;
          if (b < lo[j] || b > hi[j]) continue;
          const cost = base + a * hs[i].length + b * hs[j].length + c * hs[k].length;
          if (
            cost > this.best.cost - 1e-6 ||
            !isWholeSteps(a, snap) ||
            !isWholeSteps(b, snap) ||
            !isWholeSteps(c, snap)
          )
            continue;
          const changes = hs.map((_, at) => (at === i ? a : at === j ? b : at === k ? c : 0));
          const ray = this.changed(last, changes, 1, n);
          const moved = ray === last ? turnOff(last.parent!, last.run, last.turn) : ray;
          if (!this.lay(moved)) continue;
          if (tail + changes[0] <= goal.reach) this.offer([...cornersTo(moved), [goal.x, goal.y, goal.z]], cost);
          else this.awaitDodge(moved);
        }
  }

  changed(ray: Ray, changes: number[], at: number, n: number): Ray {
    if (at >= n) return ray;
    const parent = this.changed(ray.parent!, changes, at + 1, n);
    return parent === ray.parent && changes[at] === 0 ? ray : turnOff(parent, ray.run + changes[at], ray.turn);
  }

  slid(ray: Ray, link: Ray, by: number): Ray {
    return ray === link
      ? turnOff(this.pinned(ray.parent!, 3), ray.run + by, ray.turn)
      : turnOff(this.slid(ray.parent!, link, by), ray.run, ray.turn);
  }

  dodge(ray: Ray): void {
    T.dodges++;
    const { box } = ray.stop!;
    const { heading } = ray;
    const { step } = this.kit;
    let link = ray;
    for (let up = 0; up < T.depth && link.parent; up++, link = link.parent) {
      const a = link.parent.heading;
      let forward = Infinity,
        back = -Infinity;
      for (let side = 0; side < 2; side++) {
        const n = HEADINGS[heading.across[side]];
        const rate = n.x * a.x + n.y * a.y + n.z * a.z;
        if (rate === 0) continue;
        const at = n.x * ray.x + n.y * ray.y + n.z * ray.z;
        const p = (lowOf(box, n.x, n.y, n.z) - at) / rate,
          q = (-lowOf(box, -n.x, -n.y, -n.z) - at) / rate;
        forward = Math.min(forward, Math.max(p, q));
        back = Math.max(back, Math.min(p, q));
      }
      for (let axis = 0; axis < 3; axis++) {
        const move = heading.vector[axis],
          rate = a.vector[axis];
        if (move === 0 || rate === 0) continue;
        const s =
          ((move > 0 ? box.max[axis] : box.min[axis]) - (axis === 0 ? ray.x : axis === 1 ? ray.y : ray.z)) / rate;
        if (s > 0) forward = Math.min(forward, s);
        else back = Math.max(back, s);
      }
      forward = stepsUp(forward, step);
      back = stepsDown(back, step);
      if (link.run + forward <= link.parent.reach && forward < 5e4) this.graze(this.slid(ray, link, forward), ray);
      if (link.run + back >= shortestRun(link.parent, link.turn.takeoff, 0) - SLACK)
        this.graze(this.slid(ray, link, back), ray);
    }
  }

  graze(moved: Ray, ray: Ray): void {
    const { box } = ray.stop!;
    let entry = -Infinity,
      exit = Infinity;
    for (let axis = 0; axis < 3; axis++) {
      const move = ray.heading.vector[axis];
      if (move === 0) continue;
      const at = axis === 0 ? moved.x : axis === 1 ? moved.y : moved.z;
      entry = Math.max(entry, move > 0 ? box.min[axis] - at : at - box.max[axis]);
      exit = Math.min(exit, move > 0 ? box.max[axis] - at : at - box.min[axis]);
    }
    moved.earliestTurn = stepsDown(Math.min(entry, exit), this.kit.step);
    this.add(moved);
  }
}
