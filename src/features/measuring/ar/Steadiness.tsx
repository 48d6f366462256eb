import { useSelector } from '@xstate/react';
import type { ReactNode } from 'react';

import { DEGREE } from '@/core/geometry/angle';
import type { Vec3 } from '@/core/geometry/vector';
import { headingOf, inProjectAxes, pitchOf } from '@/core/measuring/aim';
import { steadinessOf, type Reading } from '@/core/measuring/steadiness';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import type { ArActor } from './arMachine';

export function Steadiness({ actor }: { actor: ArActor }): ReactNode {
  const { latest, stillRun, sighting } = useSelector(actor, ({ context }) => context);
  const steadiness = steadinessOf(stillRun);
  const isSteady = steadiness === 1;
  const status = isSteady ? 'Steady' : latest ? 'Hold still' : 'Waiting for the sensor';
  useAnnouncement(status);
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Row role="status">
          <Badge mood={isSteady ? 'success' : 'warning'} label={status} />
        </Row>
        {latest && <Text variant="label">{anglesOf(latest.look, sighting)}</Text>}
      </Row>
      <ProgressBar label="Steadiness" fraction={steadiness} />
    </Column>
  );
}

/** `30° right of +Y, 20° down`. The heading means nothing until +Y has been sighted. */
function anglesOf(look: Vec3, sighting: Reading | null): string {
  const pitch = turnLabel(pitchOf(look), 'up', 'down');
  if (!sighting) return pitch;
  return `${turnLabel(headingOf(inProjectAxes(look, sighting.look)), 'right', 'left')} of +Y, ${pitch}`;
}

function turnLabel(radians: number, positive: string, negative: string): string {
  const degrees = Math.round(radians / DEGREE);
  return `${Math.abs(degrees)}° ${degrees < 0 ? negative : positive}`;
}
