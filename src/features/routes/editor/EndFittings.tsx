import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FITTING_LABELS } from '@/core/model/labels';
import { HUB_KINDS, type Role, type RouteNode } from '@/core/model/route';
import { Choice } from '@/ui/Choice';
import { Fold } from '@/ui/Fold';
import { LengthField } from '@/ui/length/LengthField';
import { useLengths } from '@/ui/length/useLengths';

import { endFittingsSummary } from './summaries';
import { NO_HUB, type TypedSettings } from './useTypedSettings';

const HUB_OPTIONS = [NO_HUB, ...HUB_KINDS] as const;

interface Props {
  role: Role;
  node: RouteNode;
  typed: TypedSettings;
}

export function EndFittings({ role, node, typed: { control, save, chooseHub } }: Props): ReactNode {
  const { format } = useLengths();
  const { errors } = useFormState({ control });
  const hubKind = useWatch({ control, name: `${role}.hub.kind` });
  const isFemale = node.conn === 'FEMALE';
  return (
    <Fold
      title={isFemale ? 'Hub and straight pipe' : 'Straight pipe'}
      summary={endFittingsSummary(node, format)}
      heldOpen={Boolean(errors[role])}
    >
      {isFemale && (
        <Choice
          label="Hub"
          hint="Name the fitting that slips over the existing pipe, and it is taken off the cut, listed and priced."
          options={HUB_OPTIONS}
          labelOf={(kind) => (kind === NO_HUB ? 'Not named' : FITTING_LABELS[kind])}
          columns={3}
          value={hubKind}
          onChange={(kind) => chooseHub(role, kind)}
        />
      )}
      {isFemale && hubKind !== NO_HUB && (
        <LengthField
          key={hubKind}
          autoFocus={hubKind !== node.hub?.kind}
          control={control}
          name={`${role}.hub.layingLengthIn`}
          label="Laying length"
          hint="Between the two pipe ends inside it: its whole length less both sockets."
          onCommit={save}
        />
      )}
      <LengthField
        control={control}
        name={`${role}.straightIn`}
        label="Straight pipe at this end"
        placeholder="None"
        hint="Kept free of elbows, as a pump inlet or a meter needs."
        onCommit={save}
      />
    </Fold>
  );
}
