import { ROLE_LABELS } from '../../model/labels';
import type { Failure } from '../../model/route';
import type { Job } from '../plan/job';
import { portsAt } from '../plan/ports';
import { blockerName } from '../rules/keepOuts';
import { Best } from '../search/best';
import { carefulManner } from '../search/manner';
import { TwoWaySearch } from '../search/twoWay';
import type { Task } from '../task';
import { failureBecause } from './failure';

/** A search that runs out of rays within this many nodes never got away from its end. */
const NODES_IN_A_CORNER = 256;

/** An end that has room for its first elbow, but not for those that would lead away from it. */
export function* deadEnd(job: Job): Task<Failure | null> {
  const [from] = portsAt(job, 'start');
  const [to, otherSide] = portsAt(job, 'end');
  if (otherSide || job.scene.neverRise) return null;
  const search = new TwoWaySearch(job, { from, to, best: new Best(Infinity, () => false) }, carefulManner(job.kit));
  yield* search.run(NODES_IN_A_CORNER, () => search.isEitherExhausted);
  const role = search.forward.isExhausted ? 'start' : 'end';
  const blocker = (role === 'start' ? from : to).ray.stop?.blocker;
  if (!search.isEitherExhausted || !blocker) return null;
  return failureBecause(
    `${ROLE_LABELS[role]} faces ${blockerName(blocker)}, with no room to turn away from it.`,
    blocker,
  );
}
