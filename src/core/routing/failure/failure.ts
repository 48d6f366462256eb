import type { Failure } from '../../model/route';
import type { Blocker } from '../rules/keepOuts';

export const NO_PATH_REASON = 'No path within limits — widen grid step or move obstacles';

export const NO_PATH: Failure = { reason: NO_PATH_REASON, obstacleId: null, roomSide: null };

export function failureBecause(cause: string, ...blockers: (Blocker | undefined)[]): Failure {
  return {
    reason: `${cause} ${NO_PATH_REASON}`,
    obstacleId: blockers.find((blocker) => typeof blocker === 'object')?.id ?? null,
    roomSide: blockers.find((blocker) => typeof blocker === 'string') ?? null,
  };
}
