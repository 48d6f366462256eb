import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fileStem } from '@/core/documents/fileStem';
import { localDate } from '@/core/documents/localDate';
import { countLabel } from '@/core/model/labels';
import type { Project } from '@/core/model/project';
import { copyOfProject } from '@/core/project/copy';
import { freeName } from '@/core/project/names';
import { checkFileSize, readProjectFile } from '@/core/projectFile/read';
import { writeProjectFile } from '@/core/projectFile/write';
import { PROJECT_LIST_KEY, projectKey } from '@/features/projects/queryKeys';
import { projectPath } from '@/features/shell/paths';
import { useDevices, useStore } from '@/features/shell/services';
import { useToast } from '@/ui/Toast';
import { useAttempt } from '@/ui/useAttempt';

import { useSaveFile } from './useSaveFile';

/** Each shows its own outcome, and resolves to false where it failed. */
interface ProjectFiles {
  saveProject(projectId: string): Promise<boolean>;
  backUpAll(): Promise<boolean>;
  /** Adds the file's projects beside those on the device, and goes to the project if there is just one. */
  openFile(): Promise<boolean>;
}

/** `“Hot”` for one, `3 routes` for more. */
function nameOrCount(items: readonly { name: string }[], noun: string): string {
  return items.length === 1 ? `“${items[0].name}”` : countLabel(items.length, noun);
}

export function useProjectFiles(): ProjectFiles {
  const { files, newId } = useDevices();
  const store = useStore();
  const queryClient = useQueryClient();
  const attempt = useAttempt();
  const showToast = useToast();
  const saveFile = useSaveFile();

  async function saveProject(projectId: string): Promise<void> {
    const project = await store.loadProject(projectId);
    if (!project) throw new Error('This project has been deleted.');
    await saveFile({ stem: fileStem([project.name], 'project'), extension: 'json' }, writeProjectFile([project]));
  }

  async function backUpAll(): Promise<void> {
    const listed = await store.listProjects();
    const loaded = await store.loadProjects(listed.map(({ id }) => id));
    const stem = fileStem(['Plumbing Route Planner'], `backup ${localDate(new Date())}`);
    await saveFile({ stem, extension: 'json' }, writeProjectFile(loaded.filter((project) => project !== null)));
    const unread = listed.filter((_, index) => !loaded[index]);
    if (unread.length === 0) return;
    showToast({
      message: `The backup leaves out ${nameOrCount(unread, 'project')}, which could not be read.`,
      isError: true,
    });
  }

  async function addCopies(projects: readonly Project[]): Promise<Project[]> {
    const existing = await store.listProjects();
    const copies: Project[] = [];
    for (const project of projects) {
      copies.push({ ...copyOfProject(project, newId), name: freeName(project.name, [...existing, ...copies]) });
    }
    await store.addProjects(copies);
    void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    return copies;
  }

  async function openFile(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    checkFileSize(file.sizeBytes);
    const { projects, rejectedRoutes } = readProjectFile(await file.readText());
    const added = await addCopies(projects);
    const caution = ` ${nameOrCount(rejectedRoutes, 'route')} did not pass the route check, and must be solved again.`;
    const isError = rejectedRoutes.length > 0;
    showToast({ message: `Opened ${nameOrCount(added, 'project')}.${isError ? caution : ''}`, isError });
    if (added.length > 1) return;
    queryClient.setQueryData(projectKey(added[0].id), added[0]);
    router.navigate(projectPath(added[0].id));
  }

  return {
    saveProject: (projectId) => attempt('The file was not saved.', () => saveProject(projectId)),
    backUpAll: () => attempt('Nothing was backed up.', backUpAll),
    openFile: () => attempt('The file was not opened.', openFile),
  };
}
