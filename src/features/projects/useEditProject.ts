import { useQueryClient } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Project, ProjectEdit } from '@/core/model/project';
import { useStore } from '@/features/shell/services';
import { useToast } from '@/ui/Toast';
import { useAttempt } from '@/ui/useAttempt';

import { PROJECT_LIST_KEY, projectKey } from './queryKeys';

/**
 * Saves one action, and resolves to the project as stored, or to null after showing why nothing was saved.
 * With `undoMessage`, it then says what was done and offers to take it back.
 */
export type EditProject = (edit: ProjectEdit, options?: { undoMessage: string }) => Promise<Project | null>;

export function useEditProject({ id }: Pick<Project, 'id'>): EditProject {
  const store = useStore();
  const queryClient = useQueryClient();
  const attempt = useAttempt();
  const showToast = useToast();

  const editProject: EditProject = async (edit, options) => {
    let before: Project;
    let saved: Project | null = null;
    await attempt('Not saved.', async () => {
      saved = await store.editProject(id, (project) => edit((before = project)));
      queryClient.setQueryData(projectKey(id), saved);
      void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    });
    if (saved && options) {
      const after: Project = saved;
      const undo: ProjectEdit = (project) => {
        if (project.updatedAt !== after.updatedAt) throw new Error('The project has changed since then.');
        return before;
      };
      showToast({
        message: options.undoMessage,
        action: { label: 'Undo', icon: Undo2, onPress: () => editProject(undo) },
      });
    }
    return saved;
  };
  return editProject;
}
