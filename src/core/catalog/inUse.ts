import { isSamePipeType, type PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import { CATALOG } from './catalog';

/** Every material and size, in the catalog's order. */
export const PIPE_TYPES: readonly PipeType[] = CATALOG.map(({ material, size }) => ({ material, size }));

export function isInUse({ routes }: Project, type: PipeType): boolean {
  return routes.some((route) => isSamePipeType(type, route));
}
