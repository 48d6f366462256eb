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

interface Undo {
  message: string;
  before: Project;
}

/** By the project that each can be taken back from. Undoing one deletion uncovers the one before it. */
const undos = new WeakMap<Project, Undo>();

export function useEditProject({ id }: Pick<Project, 'id'>): EditProject {
  const store = useStore();
  const queryClient = useQueryClient();
  const attempt = useAttempt();
  const showToast = useToast();

  async function save(edit: ProjectEdit, undoFrom: (before: Project) => Undo | undefined): Promise<Project | null> {
    let saved: Project | null = null;
    await attempt('Not saved.', async () => {
      let undo: Undo | undefined;
      saved = await store.editProject(id, (project) => {
        undo = undoFrom(project);
        return edit(project);
      });
      queryClient.setQueryData(projectKey(id), saved);
      void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
      if (undo) offer(undo, saved);
    });
    return saved;
  }

  function offer(undo: Undo, after: Project): void {
    undos.set(after, undo);
    const restore: ProjectEdit = (project) => {
      if (project.updatedAt !== after.updatedAt) throw new Error('The project has changed since then.');
      return undo.before;
    };
    const onPress = (): Promise<unknown> => save(restore, () => undos.get(undo.before));
    showToast({ message: undo.message, action: { label: 'Undo', icon: Undo2, onPress } });
  }

  return (edit, options) => save(edit, (before) => options && { message: options.undoMessage, before });
}
