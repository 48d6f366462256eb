import { useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isInUse, PIPE_TYPES } from '@/core/catalog/inUse';
import { pipeTypeLabel } from '@/core/model/labels';
import { isSamePipeType, type Material, type PipeType } from '@/core/model/pipe';
import { setPrices } from '@/core/pricing/prices';
import { useEditProject } from '@/features/projects/useEditProject';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { useDevices } from '@/features/shell/services';
import { FormScreen } from '@/ui/FormScreen';
import { useLengths } from '@/ui/length/useLengths';
import { MaterialChoice } from '@/ui/MaterialChoice';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { FormTextField } from '@/ui/TextField';
import { SPACE } from '@/ui/theme';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { CopyPrices } from './CopyPrices';
import { PriceFields } from './PriceFields';
import { usePriceLink } from './priceLink';
import { PricesFormSchema, typedPricesOf } from './pricesForm';

export function PricesScreen({ project }: ProjectProps): ReactNode {
  const { newId } = useDevices();
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  const link = usePriceLink();
  const [initial] = useState(() => typedPricesOf(project, unit));
  const form = useSchemaForm(PricesFormSchema, initial);
  const [material, setMaterial] = useState<Material>(project.routes.at(-1)?.material ?? 'PVC');
  const [isDone, setDone] = useState(false);

  const linked = PIPE_TYPES.filter((type) => link && isSamePipeType(type, link));
  const leading = [...new Set([...linked, ...PIPE_TYPES.filter((type) => isInUse(project, type))])];
  const others = PIPE_TYPES.filter((type) => !leading.includes(type));

  function showFirstError({ entries }: FieldErrors<typeof initial>): void {
    const faulty = others.find((type) => entries?.[PIPE_TYPES.indexOf(type)]);
    if (faulty) setMaterial(faulty.material);
  }

  const save = form.handleSubmit(async ({ currency, entries }) => {
    setDone(Boolean(await editProject((current) => setPrices({ ...current, currency }, entries, newId))));
  }, showFirstError);

  const panelFor = (type: PipeType): ReactNode => (
    <Panel key={pipeTypeLabel(type)} style={styles.folded}>
      <PriceFields
        onSubmit={save}
        control={form.control}
        type={type}
        startsOpen={leading.includes(type)}
        focusedField={linked.includes(type) ? link?.field : undefined}
      />
    </Panel>
  );
  return (
    <FormScreen
      title="Prices"
      subtitle={project.name}
      parent={projectPath(project.id)}
      isDirty={form.formState.isDirty}
      isDone={isDone}
      onSave={save}
    >
      <Panel>
        <FormTextField
          control={form.control}
          name="currency"
          label="Currency"
          hint="A three-letter code. Changing it converts nothing."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <CopyPrices project={project} form={form} />
      </Panel>
      {leading.length > 0 && <Section title="In this project">{leading.map(panelFor)}</Section>}
      <Section title="Other pipe">
        <MaterialChoice value={material} onChange={setMaterial} />
        {others.filter((type) => type.material === material).map(panelFor)}
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ folded: { paddingVertical: SPACE.sm } });
