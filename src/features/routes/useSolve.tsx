import type { ReactNode } from 'react';

import type { Project, ProjectEdit } from '@/core/model/project';
import type { Route } from '@/core/model/route';
import { solveRoutes } from '@/core/project/solving';
import { useEditProject } from '@/features/projects/useEditProject';

import { TaskDialog, useTask } from './useTask';

interface Solver {
  /** Resolves to the project as saved, or to null where nothing changed. `latest` is for a project saved since the last render. */
  solve: (routes: readonly Route[], latest?: Project) => Promise<Project | null>;
  solveAfter: (fix: ProjectEdit, route: Route) => Promise<void>;
  progressDialog: ReactNode;
}

export function useSolve(project: Project): Solver {
  const task = useTask();
  const editProject = useEditProject(project);

  const solve: Solver['solve'] = async (routes, latest = project) => {
    const recordResults = await task.run((clock) => solveRoutes(latest, routes, clock));
    return recordResults && editProject(recordResults);
  };

  async function solveAfter(fix: ProjectEdit, route: Route): Promise<void> {
    const fixed = await editProject(fix);
    if (fixed) await solve([route], fixed);
  }

  return { solve, solveAfter, progressDialog: <TaskDialog title="Solving" task={task} /> };
}
