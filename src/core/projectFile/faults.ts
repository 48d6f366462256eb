import { catalogEntry, offers45, sizesOf } from '../catalog/catalog';
import { EPSILON } from '../geometry/vector';
import { countLabel, MATERIAL_LABELS, pipeTypeLabel, STATUS_LABELS } from '../model/labels';
import type { PipeDimensions, PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import type { Route } from '../model/route';

// Checking a path against itself takes time by the square of this.
const MAX_CORNERS = 2_000;

type Fault = string | null;

function firstFault<Item>(items: readonly Item[], faultOf: (item: Item) => Fault): Fault {
  return items.reduce<Fault>((fault, item) => fault ?? faultOf(item), null);
}

function firstRepeat(keys: readonly string[]): string | null {
  const seen = new Set<string>();
  return keys.find((key) => seen.size === seen.add(key).size) ?? null;
}

function pipeTypeFault(type: PipeType): Fault {
  return sizesOf(type.material).includes(type.size) ? null : `The catalog has no ${pipeTypeLabel(type)}.`;
}

/** Fittings differ from maker to maker, but the pipe does not, nor whether there is a 45 for it. */
export function dimensionsFault(type: PipeType, { outsideDiaIn, takeoff45In }: PipeDimensions): Fault {
  const { dimensions } = catalogEntry(type);
  if (Math.abs(outsideDiaIn - dimensions.outsideDiaIn) > EPSILON)
    return `${pipeTypeLabel(type)} has an outside diameter of ${dimensions.outsideDiaIn} in, not ${outsideDiaIn} in.`;
  if ((takeoff45In === null) === (dimensions.takeoff45In === null)) return null;
  return `${pipeTypeLabel(type)} ${takeoff45In === null ? 'needs a' : 'cannot have a'} takeoff for a 45° elbow.`;
}

function routeFault({ name, material, size, elbowMode, status, solution, failure }: Route): Fault {
  const marked = `“${name}” is marked ${STATUS_LABELS[status]}`;
  if (Boolean(solution) === (status === 'DRAFT' || status === 'FAILED'))
    return `${marked} but has ${solution ? 'a' : 'no'} path.`;
  if (Boolean(failure) !== (status === 'FAILED'))
    return `${marked} but has ${failure ? 'a' : 'no'} reason for failing.`;
  if (solution && solution.corners.length > MAX_CORNERS)
    return `“${name}” has more than ${countLabel(MAX_CORNERS, 'corner')}.`;
  if (elbowMode === '90_45' && !offers45(material))
    return `“${name}” allows 45° elbows, which ${MATERIAL_LABELS[material]} does not have.`;
  return size && pipeTypeFault({ material, size });
}

function repeatFault({ routes, obstacles, prices, customFittings }: Project): Fault {
  const keyed = [
    ...routes.flatMap((route) => [route, route.start, route.end, ...route.passThrough, ...route.inlineFittings]),
    ...obstacles.flatMap((obstacle) => [obstacle, ...obstacle.openings]),
    ...prices,
  ];
  const id = firstRepeat(keyed.map((item) => item.id));
  if (id) return `Two of its parts share the id ${id}.`;
  const priced = firstRepeat(prices.map(pipeTypeLabel));
  if (priced) return `${priced} has two rows of prices.`;
  const measured = firstRepeat(customFittings.map(pipeTypeLabel));
  return measured && `${measured} has two sets of fitting dimensions.`;
}

function strayBoxFault({ routes, obstacles }: Project): Fault {
  const converted = new Set(routes.filter(({ status }) => status === 'CONVERTED').map(({ id }) => id));
  const stray = obstacles.find(({ sourceRouteId }) => sourceRouteId && !converted.has(sourceRouteId));
  return stray ? `The obstacle “${stray.name}” is part of a converted route that is not there.` : null;
}

function textFault(project: Project): Fault {
  const date = [project.createdAt, project.updatedAt].find((text) => Number.isNaN(Date.parse(text)));
  if (date) return `${date} is not a date.`;
  // SQLite would cut the name short there.
  const hasNull = [project, ...project.routes, ...project.obstacles].some(({ name }) => name.includes('\0'));
  return hasNull ? 'A name holds a null character.' : null;
}

/** The first thing wrong with a project that its schema cannot see, or null. */
export function projectFault(project: Project): Fault {
  return (
    textFault(project) ??
    repeatFault(project) ??
    firstFault<PipeType>([...project.prices, ...project.customFittings], pipeTypeFault) ??
    firstFault(project.customFittings, (fitting) => dimensionsFault(fitting, fitting.dimensions)) ??
    firstFault(project.routes, routeFault) ??
    strayBoxFault(project)
  );
}
