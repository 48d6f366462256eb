import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import { ORIGIN } from '@/core/geometry/vector';
import { formatPoint } from '@/core/lengths/format';
import { obstacleCorners, roomCorners, type Corner } from '@/core/measuring/corners';
import { OBSTACLE_KIND_LABELS } from '@/core/model/labels';
import type { Project } from '@/core/model/project';
import { SitePreview } from '@/features/viewer/SitePreview';
import { FieldNote } from '@/ui/Field';
import { Fold } from '@/ui/Fold';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { LongList } from '@/ui/LongList';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SPACE } from '@/ui/theme';

import { CornerIcon } from './CornerIcon';

const ORIGIN_CORNER: Corner = { name: 'Origin', point: ORIGIN, ends: [-1, -1, -1], directions: [1, 1, 1] };

interface Props {
  project: Project;
  subtitle: string;
  onPick: (corner: Corner) => void;
  onClose: () => void;
}

export function CornerSheet({ project, onPick, ...sheet }: Props): ReactNode {
  const { unit } = useLengths();
  const ofRoom = roomCorners(project.room);
  // A converted route's boxes have no corner that a tape could hook on.
  const obstacles = project.obstacles.filter(({ sourceRouteId }) => sourceRouteId === null);

  const fold = (title: string, summary: string, corners: Corner[]): ReactNode => (
    <Column style={{ paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs }}>
      <Fold title={title} summary={summary}>
        <Column gap="none" style={{ marginHorizontal: -SPACE.md }}>
          {corners.map((corner) => (
            <ListRow
              key={corner.name}
              title={corner.name}
              detail={formatPoint(corner.point, unit)}
              picture={<CornerIcon ends={corner.ends} />}
              onPress={() => onPick(corner)}
            />
          ))}
        </Column>
      </Fold>
    </Column>
  );

  return (
    <Sheet {...sheet} title="Pick a corner" picture={<SitePreview project={project} />}>
      <Column gap="xs">
        <List>
          <ListRow
            title="Origin"
            detail={formatPoint(ORIGIN, unit)}
            icon={Crosshair}
            onPress={() => onPick(ORIGIN_CORNER)}
          />
          {ofRoom.length > 0 && fold('Room', 'Inside corners', ofRoom)}
        </List>
        {ofRoom.length === 0 && (
          <FieldNote hint="Give the room two walls that meet, and its corners are listed here." />
        )}
      </Column>
      {obstacles.length > 0 && (
        <Section title="Obstacles">
          <LongList
            items={obstacles}
            searchLabel="Find an obstacle"
            renderItem={(obstacle) =>
              fold(obstacle.name, OBSTACLE_KIND_LABELS[obstacle.kind], obstacleCorners(obstacle))
            }
          />
        </Section>
      )}
    </Sheet>
  );
}
