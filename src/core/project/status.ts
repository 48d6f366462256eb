import { setup, transition } from 'xstate';

import { STATUS_LABELS } from '../model/labels';
import type { Route } from '../model/route';

type StatusEvent =
  | { type: 'PATH_FOUND' }
  | { type: 'NO_PATH' }
  /** A node, a setting, an obstacle, the room or a fitting's dimensions changed. */
  | { type: 'INPUT_CHANGED' }
  | { type: 'CONVERT' }
  | { type: 'UNLOCK'; stillHolds: boolean };

const SOLVE_OUTCOMES = { PATH_FOUND: 'SOLVED', NO_PATH: 'FAILED' } as const;

const routeStatusMachine = setup({ types: { events: {} as StatusEvent } }).createMachine({
  id: 'routeStatus',
  initial: 'DRAFT',
  states: {
    DRAFT: { on: { ...SOLVE_OUTCOMES, INPUT_CHANGED: 'DRAFT' } },
    SOLVED: { on: { ...SOLVE_OUTCOMES, INPUT_CHANGED: 'STALE', CONVERT: 'CONVERTED' } },
    FAILED: { on: { ...SOLVE_OUTCOMES, INPUT_CHANGED: 'DRAFT' } },
    STALE: { on: { ...SOLVE_OUTCOMES, INPUT_CHANGED: 'STALE' } },
    CONVERTED: {
      on: {
        INPUT_CHANGED: 'CONVERTED',
        UNLOCK: [{ guard: ({ event }) => event.stillHolds, target: 'SOLVED' }, { target: 'STALE' }],
      },
    },
  },
});

/** The one way that a route's status changes. An event that its status does not take is refused. */
export function afterEvent(route: Route, event: StatusEvent): Route {
  const state = routeStatusMachine.resolveState({ value: route.status, context: {} });
  if (!state.can(event))
    throw new Error(`That can't be done while “${route.name}” is marked ${STATUS_LABELS[route.status]}.`);
  const [{ value: status }] = transition(routeStatusMachine, state, event);
  if (status === route.status) return route;
  return { ...route, status, failure: status === 'FAILED' ? route.failure : null };
}

export function afterInputChange(route: Route): Route {
  return afterEvent(route, { type: 'INPUT_CHANGED' });
}
