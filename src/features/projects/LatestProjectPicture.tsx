import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SitePreview } from '@/features/viewer/SitePreview';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

import { useProjectQuery } from './useProjectQuery';

export function LatestProjectPicture({ projectId }: { projectId: string }): ReactNode {
  const { data: project } = useProjectQuery(projectId);
  if (!project) return null;
  return (
    <>
      <SitePreview project={project} />
      <View style={styles.caption}>
        <Text variant="overline" tone="muted">
          Last worked on: {project.name}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', maxWidth: '75%', padding: SPACE.md, pointerEvents: 'none' },
});
