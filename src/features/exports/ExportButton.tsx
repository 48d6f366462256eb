import { useFocusEffect } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ComponentProps, type ReactNode } from 'react';

import type { Project } from '@/core/model/project';
import type { Route } from '@/core/model/route';
import { Button } from '@/ui/Button';
import { useLengths } from '@/ui/length/useLengths';

import { ExportDialog } from './ExportDialog';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'grow'> {
  project: Project;
  /** Without one, the whole project is exported. */
  route?: Route;
}

export function ExportButton({ project, route, ...look }: Props): ReactNode {
  const { unit } = useLengths();
  const [isOpen, setOpen] = useState(false);
  // The dialog can lead to a route that needs mending, and must not stay over that screen.
  useFocusEffect(useCallback(() => () => setOpen(false), []));
  return (
    <>
      <Button {...look} label="Export" icon={Share} onPress={() => setOpen(true)} />
      {isOpen && <ExportDialog request={{ project, route, unit }} onClose={() => setOpen(false)} />}
    </>
  );
}
