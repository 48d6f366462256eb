import { useState, type ReactNode } from 'react';

import type { Project, ProjectEdit } from '@/core/model/project';
import { routeById } from '@/core/project/routeEdits';
import { applyPlan, runsToSolve } from '@/core/project/solving';
import { planTogether } from '@/core/routing/planTogether';
import { useDevices } from '@/features/shell/services';

import { TaskDialog, useTask } from '../useTask';

type Outcome =
  | { status: 'PLANNED'; preview: Project; apply: ProjectEdit; ordersTried: number }
  | { status: 'FAILED'; routeName: string; reason: string };

interface Planner {
  /** Nothing is saved until its `apply` is. */
  outcome: Outcome | null;
  plan: (routeIds: string[]) => Promise<void>;
  discard: () => void;
  progressDialog: ReactNode;
}

export function usePlan(project: Project): Planner {
  const { newId } = useDevices();
  const task = useTask();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const nameOf = (routeId: string): string => routeById(project, routeId).name;

  async function plan(routeIds: string[]): Promise<void> {
    const runs = runsToSolve(project, routeIds);
    const namedRuns = runs.map((run) => ({ ...run, name: nameOf(run.id) }));
    const result = await task.run((clock) => planTogether(namedRuns, { clock }));
    if (!result) return;
    if (result.status === 'FAILED') {
      setOutcome({ status: 'FAILED', routeName: nameOf(result.routeId), reason: result.failure.reason });
      return;
    }
    const apply: ProjectEdit = (current) => applyPlan(current, runs, result.routes, newId);
    setOutcome({ status: 'PLANNED', preview: apply(project), apply, ordersTried: result.ordersTried });
  }

  return {
    outcome,
    plan,
    discard: () => setOutcome(null),
    progressDialog: <TaskDialog title="Planning" task={task} />,
  };
}
