import Circle from 'lucide-react-native/icons/circle';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { withItem, withoutId } from '@/core/collections';
import { AXES, AXIS_NAMES } from '@/core/geometry/vector';
import { MAX_OPENINGS } from '@/core/model/limits';
import type { Project } from '@/core/model/project';
import type { Obstacle, Opening } from '@/core/model/site';
import { useDevices } from '@/features/shell/services';
import { IconButton } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { OpeningSheet } from './OpeningSheet';

interface Props {
  project: Project;
  /** Null until its box has been entered. */
  obstacle: Obstacle | null;
  error?: string;
  onChange: (openings: Opening[]) => void;
}

export function OpeningsSection({ project, obstacle, error, onChange }: Props): ReactNode {
  const { newId } = useDevices();
  const { format } = useLengths();
  const [editedId, setEditedId] = useState<string | null>(null);
  if (!obstacle) return null;

  const { openings } = obstacle;
  const add = { label: 'Add opening', icon: Plus, onPress: () => setEditedId(newId()) };
  return (
    <Section title="Openings" action={openings.length < MAX_OPENINGS ? add : undefined}>
      {openings.length > 0 && (
        <List>
          {openings.map((opening, index) => (
            <ListRow
              key={opening.id}
              {...describe(opening, format)}
              icon={opening.isRound ? Circle : DoorOpen}
              accessory={
                <IconButton
                  label={`Remove opening ${index + 1}`}
                  icon={Trash}
                  onPress={() => onChange(withoutId(openings, opening.id))}
                />
              }
              onPress={() => setEditedId(opening.id)}
            />
          ))}
        </List>
      )}
      <FieldNote hint="A door, or a hole for the pipe. Routes can pass through it." error={error} />
      {editedId && (
        <OpeningSheet
          project={project}
          wall={obstacle}
          openingId={editedId}
          onSave={(opening) => onChange(withItem(openings, opening))}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
}

function describe(
  { through, isRound, box: { min, max } }: Opening,
  format: (inches: number) => string,
): { title: string; detail: string } {
  const across = AXES.filter((axis) => AXIS_NAMES[axis] !== through);
  const sizes = across.map((axis) => format(max[axis] - min[axis]));
  const place = across
    .map((axis) => `${AXIS_NAMES[axis]} ${format(isRound ? (min[axis] + max[axis]) / 2 : min[axis])}`)
    .join(', ');
  return isRound
    ? { title: `${sizes[0]} hole`, detail: `Centered at ${place}` }
    : { title: `${sizes.join(' × ')} opening`, detail: `From ${place}` };
}
