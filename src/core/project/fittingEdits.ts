import { dequal } from 'dequal';

import { fittingEntry } from '../catalog/catalog';
import { isSamePipeType, type PipeDimensions, type PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import { afterInputChange } from './status';

/** Null goes back to the catalog. Confirming the dimensions already in force leaves the routes as they are. */
export function setCustomFitting(
  project: Project,
  { material, size }: PipeType,
  dimensions: PipeDimensions | null,
): Project {
  const type = { material, size };
  const others = project.customFittings.filter((fitting) => !isSamePipeType(type, fitting));
  const customFittings = dimensions ? [...others, { ...type, dimensions }] : others;
  const isSame = dequal(
    fittingEntry(type, customFittings).dimensions,
    fittingEntry(type, project.customFittings).dimensions,
  );
  const routes = project.routes.map((route) =>
    !isSame && isSamePipeType(type, route) ? afterInputChange(route) : route,
  );
  return { ...project, customFittings, routes };
}
