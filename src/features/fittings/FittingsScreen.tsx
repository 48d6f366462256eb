import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fittingEntry } from '@/core/catalog/catalog';
import { isInUse, PIPE_TYPES } from '@/core/catalog/inUse';
import { pipeTypeLabel } from '@/core/model/labels';
import { type Material, type PipeType } from '@/core/model/pipe';
import { dimensionFigures } from '@/core/takeoff/text';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { MaterialChoice } from '@/ui/MaterialChoice';
import { List } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

import { DimensionsSheet } from './DimensionsSheet';
import { OriginBadge } from './OriginBadge';

export function FittingsScreen({ project }: ProjectProps): ReactNode {
  const { unit } = useLengths();
  const [material, setMaterial] = useState<Material>(project.routes.at(-1)?.material ?? 'PVC');
  const [edited, setEdited] = useState<PipeType | null>(null);
  const inUse = PIPE_TYPES.filter((type) => isInUse(project, type));
  const close = (): void => setEdited(null);

  function rowFor(type: PipeType): ReactNode {
    const { dimensions, origin } = fittingEntry(type, project.customFittings);
    const figures = dimensionFigures(dimensions, unit).map(({ label, text }) => `${label} ${text}`);
    return (
      <ListRow
        key={pipeTypeLabel(type)}
        title={pipeTypeLabel(type)}
        detail={figures.slice(0, 2).join(' · ')}
        onPress={() => setEdited(type)}
      >
        <Row style={styles.badge}>
          <OriginBadge origin={origin} />
        </Row>
      </ListRow>
    );
  }

  return (
    <Screen title="My fittings" subtitle={project.name} parent={projectPath(project.id)}>
      <Text tone="muted">
        Makers differ. Enter the dimensions of the fittings that you buy, and this project’s cuts use them. New projects
        start with the ones that you entered last; other projects keep their own.
      </Text>
      {inUse.length > 0 && (
        <Section title="In this project">
          <List>{inUse.map(rowFor)}</List>
        </Section>
      )}
      <Section title="Other pipe">
        <MaterialChoice value={material} onChange={setMaterial} />
        <List>{PIPE_TYPES.filter((type) => type.material === material && !inUse.includes(type)).map(rowFor)}</List>
      </Section>
      {edited && <DimensionsSheet project={project} type={edited} onSaved={close} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACE.xs } });
