import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useMemo, type ReactNode } from 'react';

import { countLabel } from '@/core/model/labels';
import { listedObstacles, type Room } from '@/core/model/site';
import type { ProjectProps } from '@/features/projects/withProject';
import { NEW_OBSTACLE, obstaclePath, projectPath } from '@/features/shell/paths';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { LongList } from '@/ui/LongList';
import { List, Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { ObstacleRow } from './ObstacleRow';

export function SiteSection({ project }: ProjectProps): ReactNode {
  const { format } = useLengths();
  const items = useMemo(() => listedObstacles(project.obstacles), [project.obstacles]);
  return (
    <>
      <Section
        title="Obstacles"
        action={{
          label: 'Add obstacle',
          icon: Plus,
          onPress: () => router.navigate(obstaclePath(project.id, NEW_OBSTACLE)),
        }}
      >
        {items.length === 0 ? (
          <Panel>
            <Text tone="muted">
              Nothing is in the way yet. Add walls, columns, equipment and existing pipe as boxes.
            </Text>
          </Panel>
        ) : (
          <LongList
            items={items}
            searchLabel="Find an obstacle"
            renderItem={(obstacle) => <ObstacleRow projectId={project.id} obstacle={obstacle} />}
          />
        )}
      </Section>
      <Section title="Site">
        <List>
          <ListRow
            title="Room"
            detail={roomSummary(project.room, format)}
            icon={House}
            onPress={() => router.navigate(projectPath(project.id, 'room'))}
          />
          <ListRow
            title="Site in 3D"
            detail="Every route and obstacle"
            icon={Rotate3d}
            onPress={() => router.navigate(projectPath(project.id, 'site'))}
          />
        </List>
      </Section>
    </>
  );
}

function roomSummary({ minZ, maxZ, ...walls }: Room, format: (inches: number) => string): string {
  const wallCount = Object.keys(walls).length;
  return [
    minZ === undefined ? 'No floor' : `Floor at ${format(minZ)}`,
    maxZ === undefined ? 'no ceiling' : `ceiling at ${format(maxZ)}`,
    wallCount === 0 ? 'no walls' : countLabel(wallCount, 'wall'),
  ].join(', ');
}
