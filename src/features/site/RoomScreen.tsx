import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import type { AxisName } from '@/core/geometry/vector';
import { ROOM_SIDE_LABELS } from '@/core/model/labels';
import { MAX_COORDINATE_IN } from '@/core/model/limits';
import { ROOM_SIDES, RoomSchema, type Room, type RoomSide } from '@/core/model/site';
import { setRoom } from '@/core/project/siteEdits';
import { useEditProject } from '@/features/projects/useEditProject';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { SitePreview } from '@/features/viewer/SitePreview';
import { IconButton } from '@/ui/Button';
import { FormScreen } from '@/ui/FormScreen';
import { Column, Row } from '@/ui/layout';
import { inchesOf, optionalLengthSchema } from '@/ui/length/draft';
import { LengthField } from '@/ui/length/LengthField';
import { useLengths } from '@/ui/length/useLengths';
import { Panel } from '@/ui/Panel';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { checkFields, useSchemaForm } from '@/ui/useSchemaForm';

type Sides<Value> = Record<RoomSide, Value>;

const OPPOSITE_SIDES = [
  ['minZ', 'maxZ', 'The ceiling must be above the floor.'],
  ['minX', 'maxX', 'The east wall needs a larger X than the west wall.'],
  ['minY', 'maxY', 'The north wall needs a larger Y than the south wall.'],
] as const;

const RoomFormSchema = v.pipe(
  v.object(v.entriesFromList(ROOM_SIDES, optionalLengthSchema({ min: -MAX_COORDINATE_IN, max: MAX_COORDINATE_IN }))),
  checkFields((sides) =>
    OPPOSITE_SIDES.flatMap(([min, max, message]) =>
      (sides[min] ?? -Infinity) < (sides[max] ?? Infinity) ? [] : [{ field: max, message }],
    ),
  ),
  v.transform(roomOf),
);

function roomOf(sides: Sides<number | null>): Room {
  return Object.fromEntries(Object.entries(sides).filter(([, inches]) => inches !== null));
}

function eachSide<Value>(valueOf: (side: RoomSide) => Value): Sides<Value> {
  return Object.fromEntries(ROOM_SIDES.map((side) => [side, valueOf(side)])) as Sides<Value>;
}

export function RoomScreen({ project }: ProjectProps): ReactNode {
  const { draft } = useLengths();
  const editProject = useEditProject(project);
  const [isDone, setDone] = useState(false);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(
    RoomFormSchema,
    eachSide((side) => draft(project.room[side] ?? null)),
  );
  const typedRoom = useWatch({ control, compute: (typed) => roomOf(eachSide((side) => inchesOf(typed[side]))) });
  const preview = useMemo(
    () => (v.is(RoomSchema, typedRoom) ? { ...project, room: typedRoom } : project),
    [project, typedRoom],
  );
  const save = handleSubmit(async (room) => setDone(Boolean(await editProject((current) => setRoom(current, room)))));

  return (
    <FormScreen
      title="Room"
      subtitle={project.name}
      parent={projectPath(project.id)}
      picture={<SitePreview project={preview} />}
      isDirty={formState.isDirty}
      isDone={isDone}
      onSave={save}
    >
      <Text tone="muted">
        Routes stay inside the sides that you give, each measured from your origin. The southwest corner of the floor
        makes a good origin.
      </Text>
      {OPPOSITE_SIDES.map(([min, max]) => (
        <Panel key={min}>
          {[min, max].map((side) => (
            <Row key={side} align="flex-start" gap="none">
              <Column fill>
                <LengthField
                  control={control}
                  name={side}
                  label={ROOM_SIDE_LABELS[side]}
                  spokenLabel={`${ROOM_SIDE_LABELS[side]} at ${side.slice(-1)}`}
                  axis={side.slice(-1) as AxisName}
                  placeholder="None"
                />
              </Column>
              <View style={styles.besideInput}>
                <IconButton
                  label={`Remove the ${ROOM_SIDE_LABELS[side].toLowerCase()}`}
                  icon={X}
                  disabled={typedRoom[side] === undefined}
                  onPress={() => setValue(side, draft(null), { shouldDirty: true, shouldValidate: true })}
                />
              </View>
            </Row>
          ))}
        </Panel>
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ besideInput: { marginTop: SPACE.xl, marginRight: -SPACE.sm } });
