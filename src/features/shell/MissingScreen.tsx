import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { projectPath } from './paths';

interface Props {
  what?: 'page' | 'project' | 'route' | 'obstacle';
  /** The project that it was part of, where that still exists. */
  projectId?: string;
}

/** Where a link to something that has gone leads. */
export function MissingScreen({ what = 'page', projectId }: Props): ReactNode {
  const parent = projectId ? projectPath(projectId) : '/';
  return (
    <Screen title="Not found" parent={parent}>
      <EmptyState title={`This ${what} is not here`} message="It may have been deleted, or be on another device.">
        <Button
          variant="primary"
          label={projectId ? 'Go to the project' : 'Go to Projects'}
          onPress={() => router.dismissTo(parent)}
        />
      </EmptyState>
    </Screen>
  );
}
