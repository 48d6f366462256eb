import { formatLength } from '../lengths/format';
import { ROLE_LABELS, pipeTypeLabel } from '../model/labels';
import type { Project } from '../model/project';
import type { InlineFitting, Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { cutBlockerOf, type CutBlocker } from '../project/standing';
import type { MisfitCause } from './inlineFittings';
import { takeoffOf } from './routeTakeoff';
import { inlineFittingText } from './text';

/** Why the route's cuts may not go on a checklist or into an export, or null where they may. */
export function cutRefusalOf(project: Project, route: Route, unit: LengthUnit): string | null {
  const blocker = cutBlockerOf(project, route);
  if (blocker) return `“${route.name}” ${blockerText(blocker)}`;
  if (route.layingLengthsFor)
    return `In “${route.name}”, the laying lengths were entered for ${pipeTypeLabel(route.layingLengthsFor)}. Check them first.`;
  const misfit = takeoffOf(project, route)?.misfits.at(0);
  if (!misfit) return null;
  return `In “${route.name}”, ${named(misfit.fitting, unit)} does not fit. ${misfitText(misfit.cause, unit)}`;
}

/** Whether the route's status reads as finished although it may not be cut from. */
export function isHeldBack(project: Project, route: Route): boolean {
  return (route.status === 'SOLVED' || route.status === 'CONVERTED') && cutRefusalOf(project, route, 'INCHES') !== null;
}

export function misfitText(cause: MisfitCause, unit: LengthUnit): string {
  switch (cause.kind) {
    case 'OFF_RUN':
      return `It is off the run, which is ${formatLength(cause.runLengthIn, unit)} long.`;
    case 'ON_ELBOW':
      return 'It is on an elbow, or too near one for the pipe between them to fill both sockets.';
    case 'TOO_NEAR_END':
      return `It is so near ${ROLE_LABELS[cause.role]} that the piece between them is too short for its sockets.`;
    case 'IN_END_STRAIGHT':
      return `It is inside the ${formatLength(cause.straightIn, unit)} of straight pipe asked for at ${ROLE_LABELS[cause.role]}.`;
    case 'OVERLAP':
      return `It overlaps ${named(cause.other, unit)}.`;
  }
}

function named(fitting: InlineFitting, unit: LengthUnit): string {
  return `the ${inlineFittingText(fitting, unit).replace(/^./, (initial) => initial.toLowerCase())}`;
}

function blockerText(blocker: CutBlocker): string {
  switch (blocker.kind) {
    case 'UNSOLVED':
      return 'has no path yet. Solve it first.';
    case 'STALE':
      return 'was solved before the job changed, so its cuts may be wrong. Re-solve it first.';
    case 'DIMENSIONS_CHANGED':
      return 'was solved with other fitting dimensions. Unlock and re-solve it first.';
    case 'ROOM_CHANGED':
      return 'no longer fits in the room. Unlock and re-solve it first.';
    case 'OBSTACLE_HIT':
      return `now runs into “${blocker.obstacle.name}”. Unlock and re-solve it first.`;
  }
}
