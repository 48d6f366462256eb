import type { ReactNode } from 'react';

import type { Project } from '@/core/model/project';
import type { Route } from '@/core/model/route';
import { solveRoutes } from '@/core/project/solving';
import { useEditProject } from '@/features/projects/useEditProject';

import { TaskDialog, useTask } from './useTask';

interface Solver {
  /** Resolves to the project as saved, or to null where nothing changed. `latest` is for a project saved since the last render. */
  solve: (routes: readonly Route[], latest?: Project) => Promise<Project | null>;
  progressDialog: ReactNode;
}

export function useSolve(project: Project): Solver {
  const task = useTask();
  const editProject = useEditProject(project);
  return {
    async solve(routes, latest = project) {
      const recordResults = await task.run((clock) => solveRoutes(latest, routes, clock));
      return recordResults && editProject(recordResults);
    },
    progressDialog: <TaskDialog title="Solving" task={task} />,
  };
}
