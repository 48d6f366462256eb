import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Copy from 'lucide-react-native/icons/copy';
import Cylinder from 'lucide-react-native/icons/cylinder';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactNode } from 'react';

import { subtract } from '@/core/geometry/vector';
import { countLabel, OBSTACLE_KIND_LABELS } from '@/core/model/labels';
import type { Obstacle, ObstacleKind } from '@/core/model/site';
import { unlockRoute } from '@/core/project/conversion';
import { duplicateOfObstacle } from '@/core/project/duplicate';
import { deleteObstacle, saveObstacle } from '@/core/project/siteEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import { obstaclePath, routePath } from '@/features/shell/paths';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/Menu';

import { DuplicateSheet } from './DuplicateSheet';

const KIND_ICONS: Record<ObstacleKind, LucideIcon> = {
  WALL: BrickWall,
  COLUMN: RectangleVertical,
  EQUIPMENT: Box,
  PIPE: Cylinder,
  ROUTE: RouteIcon,
};

interface Props {
  projectId: string;
  obstacle: Obstacle;
}

export const ObstacleRow = memo(function ObstacleRow(props: Props): ReactNode {
  const { sourceRouteId } = props.obstacle;
  return sourceRouteId ? <RouteBoxesRow {...props} routeId={sourceRouteId} /> : <BoxRow {...props} />;
});

function BoxRow({ projectId, obstacle }: Props): ReactNode {
  const { format } = useLengths();
  const editProject = useEditProject({ id: projectId });
  const [isDuplicating, setDuplicating] = useState(false);
  const { id, name, kind, box, openings } = obstacle;
  const size = subtract(box.max, box.min).map((inches) => format(inches));
  const details = [
    OBSTACLE_KIND_LABELS[kind],
    size.join(' × '),
    openings.length > 0 && countLabel(openings.length, 'opening'),
  ];
  const remove = (): Promise<unknown> =>
    editProject((current) => deleteObstacle(current, id), { undoMessage: `Deleted “${name}”.` });
  const items = [
    { label: 'Duplicate', icon: Copy, onPress: () => setDuplicating(true) },
    { label: 'Delete', icon: Trash, onPress: remove },
  ];
  return (
    <>
      <ListRow
        title={name}
        detail={details.filter(Boolean).join(' · ')}
        icon={KIND_ICONS[kind]}
        accessory={<MenuButton title={name} items={items} />}
        onPress={() => router.navigate(obstaclePath(projectId, id))}
      />
      {isDuplicating && (
        <DuplicateSheet
          title="Duplicate obstacle"
          projectId={projectId}
          originalName={name}
          addCopy={(current, duplication, newId) =>
            saveObstacle(current, duplicateOfObstacle(obstacle, duplication, newId))
          }
          onClose={() => setDuplicating(false)}
        />
      )}
    </>
  );
}

function RouteBoxesRow({ projectId, obstacle: { name }, routeId }: Props & { routeId: string }): ReactNode {
  const editProject = useEditProject({ id: projectId });
  const remove = (): Promise<unknown> =>
    editProject((current) => unlockRoute(current, routeId), { undoMessage: `Unlocked “${name}”.` });
  return (
    <ListRow
      title={name}
      detail="Converted route"
      icon={KIND_ICONS.ROUTE}
      accessory={
        <MenuButton
          title={`${name} as an obstacle`}
          items={[{ label: 'Delete', detail: 'The route stays, and is unlocked', icon: Trash, onPress: remove }]}
        />
      }
      onPress={() => router.navigate(routePath(projectId, routeId))}
    />
  );
}
