import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Project } from '@/core/model/project';
import { copyOfProject } from '@/core/project/copy';
import { newProject } from '@/core/project/create';
import { freeName } from '@/core/project/names';
import { sampleProject } from '@/core/project/sample';
import { solveRoutes } from '@/core/project/solving';
import { runToEnd } from '@/core/routing/task';
import { projectPath } from '@/features/shell/paths';
import { useDevices, useStore } from '@/features/shell/services';
import { useAttempt } from '@/ui/useAttempt';

import { PROJECT_LIST_KEY, projectKey } from './queryKeys';

/** Each resolves to whether it succeeded, and shows why where it did not. */
interface ProjectLibrary {
  create: (name: string) => Promise<boolean>;
  openSample: () => Promise<boolean>;
  duplicate: (projectId: string) => Promise<boolean>;
  remove: (projectId: string) => Promise<boolean>;
}

export function useProjectLibrary(): ProjectLibrary {
  const store = useStore();
  const { newId } = useDevices();
  const queryClient = useQueryClient();
  const attempt = useAttempt();
  const refreshList = (): Promise<void> => queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
  const unusedName = async (name: string): Promise<string> => freeName(name, await store.listProjects());

  async function addAndOpen(project: Project): Promise<void> {
    await store.addProjects([project]);
    queryClient.setQueryData(projectKey(project.id), project);
    router.navigate(projectPath(project.id));
    void refreshList();
  }

  return {
    create: (name) =>
      attempt('Not created.', async () => addAndOpen(newProject(name, await store.rememberedFittings(), newId))),

    openSample: () =>
      attempt('Not created.', async () => {
        const sample = sampleProject(await unusedName('Sample plant room'), newId);
        const withSolutions = runToEnd(solveRoutes(sample, sample.routes, () => performance.now()));
        await addAndOpen(withSolutions(sample));
      }),

    duplicate: (projectId) =>
      attempt('Not duplicated.', async () => {
        const original = await store.loadProject(projectId);
        if (!original) throw new Error('This project has been deleted.');
        const now = new Date().toISOString();
        const name = await unusedName(original.name);
        await store.addProjects([{ ...copyOfProject(original, newId), name, createdAt: now, updatedAt: now }]);
        await refreshList();
      }),

    remove: (projectId) =>
      attempt('Not deleted.', async () => {
        await store.deleteProject(projectId);
        queryClient.setQueryData(projectKey(projectId), null);
        await refreshList();
      }),
  };
}
