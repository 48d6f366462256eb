import type { ReactNode } from 'react';

import { ELBOW_MODE_LABELS, FACE_WORDS, faceLabel, pipeTypeLabel, ROLE_LABELS } from '@/core/model/labels';
import { ROLES } from '@/core/model/route';
import type { RouteProps } from '@/features/projects/withProject';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { PointReadout } from '@/ui/length/PointReadout';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { useConversion } from '../useConversion';
import { endFittingsSummary, searchSummary, steeringSummary } from './summaries';

/** A converted route's settings, to read but not to change. */
export function LockedRoute({ project, route }: RouteProps): ReactNode {
  const { format } = useLengths();
  const unlock = useConversion(project.id, route);
  return (
    <>
      <Notice
        title="Locked"
        message="This route is an obstacle, and other routes go around it. Unlock it to make changes."
        actions={unlock ? [unlock] : []}
      />
      <Section title="Pipe">
        <Panel>
          <Column gap="none">
            <Text variant="strong">
              {pipeTypeLabel(route)} · {ELBOW_MODE_LABELS[route.elbowMode]}
            </Text>
            <FieldNote hint={searchSummary(route, format)} />
            <FieldNote hint={steeringSummary(route)} />
          </Column>
        </Panel>
      </Section>
      {ROLES.map((role) => {
        const { point, face, conn } = route[role];
        return (
          <Section key={role} title={ROLE_LABELS[role]}>
            <Panel>
              <PointReadout point={point} />
              <Column gap="none">
                <Text>{face && `Faces ${faceLabel(face)} (${FACE_WORDS[face]}), ${conn?.toLowerCase()}`}</Text>
                <FieldNote hint={endFittingsSummary(route[role], format)} />
              </Column>
            </Panel>
          </Section>
        );
      })}
    </>
  );
}
