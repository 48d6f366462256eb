import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { Project } from '@/core/model/project';
import { useProjectFiles } from '@/features/files/useProjectFiles';
import { Dialog } from '@/ui/Dialog';
import { MenuButton } from '@/ui/Menu';
import { useToast } from '@/ui/Toast';

import { NameDialog } from './NameDialog';
import { useEditProject } from './useEditProject';
import { useProjectLibrary } from './useProjectLibrary';

interface Props {
  project: Pick<Project, 'id' | 'name'>;
  onDeleted?: () => void;
}

export function ProjectMenu({ project, onDeleted }: Props): ReactNode {
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const library = useProjectLibrary();
  const files = useProjectFiles();
  const editProject = useEditProject(project);
  const showToast = useToast();
  const close = (): void => setDialog(null);

  async function duplicate(): Promise<void> {
    if (await library.duplicate(project.id)) showToast({ message: 'The copy is at the top of Projects.' });
  }

  async function remove(): Promise<void> {
    if (await library.remove(project.id)) onDeleted?.();
  }

  return (
    <>
      <MenuButton
        title={project.name}
        items={[
          { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
          { label: 'Duplicate', icon: Copy, onPress: duplicate },
          {
            label: 'Save as file',
            detail: 'To keep, or to open on another device',
            icon: Share,
            onPress: () => files.saveProject(project.id),
          },
          { label: 'Delete', icon: Trash, onPress: () => setDialog('delete') },
        ]}
      />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename project"
          confirmLabel="Save"
          initialName={project.name}
          onConfirm={(name) => editProject((current) => ({ ...current, name }))}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <Dialog
          title={`Delete “${project.name}”?`}
          message="Its routes, obstacles and prices go with it. This can't be undone."
          confirm={{ label: 'Delete', isDestructive: true, onPress: remove }}
          onClose={close}
        />
      )}
    </>
  );
}
