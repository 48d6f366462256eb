import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { withItem, withoutId } from '@/core/collections';
import { MAX_PASS_THROUGH_POINTS } from '@/core/model/limits';
import type { MeasuredPoint } from '@/core/model/primitives';
import { MeasureButtons } from '@/features/measuring/MeasureButtons';
import { useDevices } from '@/features/shell/services';
import { IconButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { PointReadout } from '@/ui/length/PointReadout';
import { Text } from '@/ui/Text';

import type { EditorProps } from './editorProps';

const ADD_LABEL = 'Add a pass-through point';

export function PassThroughPoints({ project, route: { passThrough }, update }: EditorProps): ReactNode {
  const { newId } = useDevices();
  const nameOf = (index: number): string => `Pass-through point ${index + 1}`;
  const save = (id: string, measured: MeasuredPoint): Promise<unknown> =>
    update({ passThrough: withItem(passThrough, { id, ...measured }) });

  function moveEarlier(index: number): Promise<unknown> {
    const swapped = [...passThrough];
    swapped.splice(index - 1, 2, passThrough[index], passThrough[index - 1]);
    return update({ passThrough: swapped });
  }

  return (
    <>
      {passThrough.map(({ id, point }, index) => (
        <Column key={id} role="group" aria-label={nameOf(index)} gap="sm">
          <Row gap="none">
            <Column fill>
              <Text variant="strong">{nameOf(index)}</Text>
            </Column>
            {index > 0 && <IconButton label="Move earlier" icon={ArrowUp} onPress={() => moveEarlier(index)} />}
            <IconButton
              label="Remove"
              icon={Trash}
              onPress={() => update({ passThrough: withoutId(passThrough, id) }, { undoMessage: 'Removed the point.' })}
            />
          </Row>
          <PointReadout point={point} />
          <MeasureButtons
            project={project}
            subject={`Point ${index + 1}`}
            point={point}
            onMeasured={(measured) => save(id, measured)}
          />
        </Column>
      ))}
      {passThrough.length < MAX_PASS_THROUGH_POINTS && (
        <Column role="group" aria-label={ADD_LABEL}>
          <Field
            label={ADD_LABEL}
            hint="The pipe's center goes through each point in turn, such as a hole or a hanger rail."
          >
            <MeasureButtons
              project={project}
              subject={`Point ${passThrough.length + 1}`}
              point={null}
              onMeasured={(measured) => save(newId(), measured)}
            />
          </Field>
        </Column>
      )}
    </>
  );
}
