import { pipeTypeLabel } from '../model/labels';
import type { Project } from '../model/project';
import { routeById, updateRoute } from '../project/routeEdits';
import type { RouteTakeoff } from './routeTakeoff';

/** A tick vouches for one length of one kind of pipe, so all of them lapse when any cut changes. */
export function tickedTagsOf(takeoff: RouteTakeoff): string[] {
  const { checklist } = takeoff.route;
  return checklist?.cutsKey === cutsKeyOf(takeoff) ? checklist.tickedTags : [];
}

/** `takeoff` holds the cuts as they were shown. Other ticks come from the project, which may have gained some since. */
export function setTicks(project: Project, takeoff: RouteTakeoff, tags: readonly string[], isTicked: boolean): Project {
  const route = routeById(project, takeoff.route.id);
  const others = tickedTagsOf({ ...takeoff, route }).filter((tag) => !tags.includes(tag));
  const tickedTags = isTicked ? [...others, ...tags] : others;
  return updateRoute(project, route.id, { checklist: { cutsKey: cutsKeyOf(takeoff), tickedTags } });
}

function cutsKeyOf({ type, pieces }: RouteTakeoff): string {
  return [pipeTypeLabel(type), ...pieces.map(({ tag, cutIn }) => `${tag}=${cutIn.toFixed(6)}`)].join(' ');
}
