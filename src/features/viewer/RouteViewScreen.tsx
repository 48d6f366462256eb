import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { pipeTypeLabel } from '@/core/model/labels';
import { sceneOf } from '@/core/project/sceneOf';
import { isHeldBack } from '@/core/takeoff/refusal';
import type { RouteProps } from '@/features/projects/withProject';
import { ConvertButton } from '@/features/routes/ConvertButton';
import { RouteNotices } from '@/features/routes/RouteNotices';
import { HeldBackBadge, StatusBadge } from '@/features/routes/StatusBadge';
import { routePath, type RoutePage } from '@/features/shell/paths';
import { Button, IconButton } from '@/ui/Button';
import { isTextLarge } from '@/ui/largeText';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SPACE } from '@/ui/theme';

import { SegmentCallout } from './SegmentCallout';
import { useSelectedSegment } from './selection';
import { Viewer } from './Viewer';

export function RouteViewScreen({ project, route }: RouteProps): ReactNode {
  const [selected, select] = useSelectedSegment(route);
  const [hasNotices, setHasNotices] = useState(false);
  const { id, name, material, size, status, solution } = route;
  const editorPath = routePath(project.id, id);
  const edit = (): void => router.dismissTo(editorPath);
  const open = (page: RoutePage): void => router.navigate(routePath(project.id, id, page));
  const compare = { label: 'Compare', onPress: () => open('compare') };
  const canCompare = status !== 'CONVERTED' && sceneOf(project, route) !== null;

  return (
    <Screen
      isCanvas
      title="3D View"
      subtitle={size ? `${name} · ${pipeTypeLabel({ material, size })}` : name}
      parent={editorPath}
      actions={
        <>
          {canCompare &&
            (isTextLarge() ? <IconButton {...compare} icon={Columns2} /> : <Button {...compare} variant="quiet" />)}
          {solution && <IconButton label="Edit route" icon={Pencil} onPress={edit} />}
        </>
      }
      footer={
        <>
          <ConvertButton project={project} route={route} />
          {solution ? (
            <Button grow variant="primary" label="Review" onPress={() => open('review')} />
          ) : (
            <Button grow variant="primary" label="Edit route" icon={Pencil} onPress={edit} />
          )}
        </>
      }
    >
      <ScrollView
        persistentScrollbar
        tabIndex={hasNotices ? 0 : -1}
        style={styles.notices}
        contentContainerStyle={hasNotices && styles.padded}
      >
        <Column gap="xs" onLayout={({ nativeEvent }) => setHasNotices(nativeEvent.layout.height > 0)}>
          <RouteNotices project={project} route={route} />
        </Column>
      </ScrollView>
      <Viewer
        project={project}
        routeId={id}
        selectedSegment={selected}
        onSelectSegment={select}
        badge={isHeldBack(project, route) ? <HeldBackBadge /> : <StatusBadge status={status} />}
        callout={
          selected !== null && <SegmentCallout project={project} route={route} index={selected} onSelect={select} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '34%' },
  padded: { padding: SPACE.xs },
});
