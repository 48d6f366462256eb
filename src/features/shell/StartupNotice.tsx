import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

/** Stands in for the whole app while it cannot run. */
export function StartupNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Column role="main" fill>
      <Page title="Plumbing Route Planner">
        <EmptyState {...props} />
      </Page>
    </Column>
  );
}

export function StorageFailure({ error }: { error: Error }): ReactNode {
  return (
    <StartupNotice title="Your projects could not be opened" message="Nothing has been changed or erased.">
      <Notice mood="danger" message={error.message} />
      <Button variant="primary" label="Try again" onPress={() => reloadAppAsync()} />
    </StartupNotice>
  );
}

export function CrashNotice({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <StartupNotice title="Something went wrong" message="Everything that you saved is safe.">
      <Notice mood="danger" message={error.message} />
      <Button variant="primary" label="Try again" onPress={retry} />
    </StartupNotice>
  );
}
