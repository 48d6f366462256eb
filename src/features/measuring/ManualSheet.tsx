import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { isSamePoint } from '@/core/geometry/vector';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { pointDraft, pointOf, pointSchema } from '@/ui/length/pointDraft';
import { PointFields } from '@/ui/length/PointFields';
import { useLengths } from '@/ui/length/useLengths';
import { Sheet } from '@/ui/Sheet';
import { useSchemaForm } from '@/ui/useSchemaForm';

import { PointPreview } from './PointPreview';
import type { MeasureRequest } from './request';

const ManualSchema = v.object({ point: pointSchema });

export function ManualSheet({ project, subject, point, check, onSave, onClose }: MeasureRequest): ReactNode {
  const { unit } = useLengths();
  const { control, handleSubmit, formState } = useSchemaForm(ManualSchema, { point: pointDraft(point, unit) });
  const { isDirty, isSubmitted } = formState;
  const typed = pointOf(useWatch({ control, name: 'point' }));
  const refusal = isSubmitted && typed ? check(typed) : null;

  const save = handleSubmit(async (checked) => {
    // A point that was only looked at keeps the record of how it was measured.
    if (point && isSamePoint(point, checked.point)) onClose();
    else if (check(checked.point) === null) await onSave(checked.point);
  });

  const forms = unit === 'MILLIMETERS' ? 'millimeters' : `inches, or feet and inches like 12' 3-1/2"`;
  return (
    <Sheet
      title="Manual entry"
      subtitle={subject}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      picture={<PointPreview project={project} label={subject} point={typed} />}
      pictureHeight={180}
      footer={<Button grow variant="primary" label="Save" onPress={save} />}
    >
      <Column gap="sm">
        <PointFields control={control} name="point" autoFocus onSubmit={save} />
        <FieldNote
          error={refusal ?? undefined}
          hint={`Measured from the project's origin: X east, Y north, Z up. Type ${forms}.`}
        />
      </Column>
    </Sheet>
  );
}
