import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { AXIS_NAMES, type Vec3 } from '@/core/geometry/vector';
import type { Project } from '@/core/model/project';
import { MeasureButtons } from '@/features/measuring/MeasureButtons';
import { Choice } from '@/ui/Choice';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { inchesOf } from '@/ui/length/draft';
import { pointDraft, pointOf } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { BOX_ENTRIES, type BoxEntry, type CheckedObstacle, type TypedObstacle } from './obstacleForm';

const ENTRY_LABELS: Record<BoxEntry, string> = { CORNERS: 'Two corners', SIZE: 'Corner and size' };

const MIN_CORNER = { name: 'min', label: 'Min', title: 'Min corner', hint: 'Bottom southwest', isPlace: true } as const;
const EXTENTS = {
  CORNERS: { name: 'extent', label: 'Max', title: 'Max corner', hint: 'Top northeast', isPlace: true },
  SIZE: { name: 'extent', label: 'Size', title: 'Size', hint: 'East, north and up from that corner', isPlace: false },
} as const;

interface Props {
  project: Project;
  form: UseFormReturn<TypedObstacle, unknown, CheckedObstacle>;
  onSubmit?: () => unknown;
}

export function BoxSection({ project, form: { control, getValues, setValue }, onSubmit }: Props): ReactNode {
  const { unit, draft } = useLengths();
  const { entry, ...points } = useWatch({
    control,
    compute: (typed) => ({ entry: typed.entry, min: pointOf(typed.min), extent: pointOf(typed.extent) }),
  });

  function fill(name: 'min' | 'extent', point: Vec3): void {
    setValue(name, pointDraft(point, unit), { shouldDirty: true, shouldValidate: true });
  }

  function chooseEntry(chosen: BoxEntry): void {
    if (chosen === entry) return;
    setValue('entry', chosen);
    for (const axis of AXIS_NAMES) {
      const [min, extent] = getValues([`min.${axis}`, `extent.${axis}`]).map(inchesOf);
      if (min === null || extent === null) continue;
      setValue(`extent.${axis}`, draft(chosen === 'SIZE' ? extent - min : extent + min));
    }
  }

  return (
    <Section title="Position">
      <Panel>
        <Choice
          label="Enter it as"
          options={BOX_ENTRIES}
          labelOf={(option) => ENTRY_LABELS[option]}
          columns={2}
          value={entry}
          onChange={chooseEntry}
        />
        {[MIN_CORNER, EXTENTS[entry]].map(({ name, label, title, hint, isPlace }) => (
          <Column key={name} role="group" aria-label={title} gap="sm">
            <Column gap="none">
              <Text variant="strong">{title}</Text>
              <FieldNote hint={hint} />
            </Column>
            <PointFields control={control} name={name} label={label} onSubmit={onSubmit} />
            {isPlace && (
              <MeasureButtons
                project={project}
                subject={title}
                point={points[name]}
                methods={['TAPE', 'AR']}
                onMeasured={({ point }) => fill(name, point)}
              />
            )}
          </Column>
        ))}
      </Panel>
    </Section>
  );
}
