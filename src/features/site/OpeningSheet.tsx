import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { withItem } from '@/core/collections';
import { AXIS_NAMES } from '@/core/geometry/vector';
import type { Project } from '@/core/model/project';
import type { Obstacle, Opening } from '@/core/model/site';
import { SitePreview } from '@/features/viewer/SitePreview';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { LengthField } from '@/ui/length/LengthField';
import { LengthRow } from '@/ui/length/LengthRow';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Sheet } from '@/ui/Sheet';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { axesAcross, OPENING_SHAPES, openingSchema, typedOpening } from './openingForm';

const SHAPES = {
  HOLE: { label: 'Round hole', places: [['center', 'Center']] },
  RECTANGLE: {
    label: 'Door or slot',
    places: [
      ['from', 'From'],
      ['to', 'To'],
    ],
  },
} as const;

interface Props {
  project: Project;
  wall: Obstacle;
  openingId: string;
  onSave: (opening: Opening) => void;
  onClose: () => void;
}

export function OpeningSheet({ project, wall, openingId, onSave, onClose }: Props): ReactNode {
  const { unit, format } = useLengths();
  const schema = openingSchema(openingId, wall.box);
  const existing = wall.openings.find(({ id }) => id === openingId);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(schema, typedOpening(existing, wall.box, unit));
  const [shape, through] = useWatch({ control, name: ['shape', 'through'] });
  const draft = useWatch({ control, compute: (typed) => v.parse(v.fallback(v.nullable(schema), null), typed) });
  const preview = useMemo(() => {
    const openings = draft ? withItem(wall.openings, draft) : wall.openings;
    return { ...project, obstacles: withItem(project.obstacles, { ...wall, openings }) };
  }, [project, wall, draft]);
  const spans = AXIS_NAMES.flatMap((name, axis) =>
    name === through ? [] : `${name} ${format(wall.box.min[axis])} to ${format(wall.box.max[axis])}`,
  );

  const done = handleSubmit((opening) => {
    onSave(opening);
    onClose();
  });

  return (
    <Sheet
      title="Opening"
      subtitle={wall.name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      picture={<SitePreview project={preview} obstacleId={wall.id} />}
      pictureHeight={170}
      footer={<Button grow variant="primary" label="Cut opening" onPress={done} />}
    >
      <Panel>
        <Choice
          label="Shape"
          options={OPENING_SHAPES}
          labelOf={(option) => SHAPES[option].label}
          columns={2}
          value={shape}
          onChange={(chosen) => setValue('shape', chosen, { shouldDirty: true })}
        />
        <Choice
          label="Passes through along"
          hint={`That face runs from ${spans.join(', and ')}.`}
          options={AXIS_NAMES}
          labelOf={String}
          value={through}
          onChange={(chosen) => setValue('through', chosen, { shouldDirty: true })}
        />
        {SHAPES[shape].places.map(([name, label], row) => (
          <LengthRow key={name}>
            {axesAcross(through).map((axis, column) => (
              <LengthField
                key={axis}
                control={control}
                name={`${name}.${axis}`}
                label={label}
                spokenLabel={`${label} ${axis}`}
                axis={axis}
                autoFocus={!existing && row + column === 0}
                onSubmit={done}
              />
            ))}
          </LengthRow>
        ))}
        {shape === 'HOLE' && (
          <LengthField
            control={control}
            name="diameter"
            label="Diameter"
            onSubmit={done}
            hint="The pipe goes through the center, and needs no clearance here."
          />
        )}
      </Panel>
    </Sheet>
  );
}
