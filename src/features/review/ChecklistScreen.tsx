import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { cutRefusalOf } from '@/core/takeoff/refusal';
import { takeoffOf } from '@/core/takeoff/routeTakeoff';
import type { RouteProps } from '@/features/projects/withProject';
import { RouteNotices } from '@/features/routes/RouteNotices';
import { routePath } from '@/features/shell/paths';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useLengths } from '@/ui/length/useLengths';
import { Screen } from '@/ui/Screen';

import { Checklist } from './Checklist';

const UNCONFIRMED = 'The fitting dimensions are estimates. Confirm them in Review first.';

/** A link or the browser's history can lead here past Review's gate, so the screen checks for itself. */
export function ChecklistScreen({ project, route }: RouteProps): ReactNode {
  const { unit } = useLengths();
  const refusal = cutRefusalOf(project, route, unit) ?? (takeoffOf(project, route)?.isEstimate ? UNCONFIRMED : null);
  const reviewPath = routePath(project.id, route.id, 'review');
  return (
    <Screen title="Cut checklist" subtitle={route.name} parent={reviewPath}>
      {refusal ? (
        <EmptyState title="Not ready to cut" message={refusal}>
          <Button variant="primary" label="Open Review" onPress={() => router.dismissTo(reviewPath)} />
        </EmptyState>
      ) : (
        <>
          <RouteNotices project={project} route={route} />
          <Checklist project={project} route={route} />
        </>
      )}
    </Screen>
  );
}
