import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { MAX_INLINE_FITTINGS } from '@/core/model/limits';
import type { InlineFitting } from '@/core/model/route';
import { misfitText } from '@/core/takeoff/refusal';
import type { RouteTakeoff } from '@/core/takeoff/routeTakeoff';
import { inlineFittingText } from '@/core/takeoff/text';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { FieldNote } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { List } from '@/ui/Panel';
import { Section } from '@/ui/Section';

interface Props {
  takeoff: RouteTakeoff;
  /** Null asks for a new one. */
  onEdit: (fitting: InlineFitting | null) => void;
}

export function InlineFittings({ takeoff: { route, misfits }, onEdit }: Props): ReactNode {
  const { unit, format } = useLengths();
  const { inlineFittings } = route;
  return (
    <Section title="Valves and unions">
      {inlineFittings.length > 0 && (
        <List>
          {inlineFittings.map((fitting) => (
            <ListRow
              key={fitting.id}
              title={inlineFittingText(fitting, unit)}
              detail={`Laying length ${format(fitting.layingLengthIn, 'fine')}`}
              onPress={() => onEdit(fitting)}
            >
              {misfits.some((misfit) => misfit.fitting === fitting) && (
                <Row>
                  <Badge mood="danger" label="Does not fit" />
                </Row>
              )}
            </ListRow>
          ))}
        </List>
      )}
      {inlineFittings.length < MAX_INLINE_FITTINGS ? (
        <Button icon={Plus} label="Add a valve or union" onPress={() => onEdit(null)} />
      ) : (
        <FieldNote hint={`A route holds at most ${MAX_INLINE_FITTINGS} valves and unions.`} />
      )}
    </Section>
  );
}

export function MisfitNotices({ takeoff: { misfits }, onEdit }: Props): ReactNode {
  const { unit } = useLengths();
  return misfits.map(({ fitting, cause }) => (
    <Notice
      key={fitting.id}
      mood="danger"
      title={`${inlineFittingText(fitting, unit)} does not fit`}
      message={`${misfitText(cause, unit)} The cuts are held back until it is moved or removed.`}
      actions={[{ label: 'Move or remove it', onPress: () => onEdit(fitting) }]}
    />
  ));
}
