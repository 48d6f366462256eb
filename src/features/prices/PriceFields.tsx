import { Children, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { offers45 } from '@/core/catalog/catalog';
import { PIPE_TYPES } from '@/core/catalog/inUse';
import { countLabel, FITTING_LABELS, pipeTypeLabel } from '@/core/model/labels';
import type { PipeType } from '@/core/model/pipe';
import { FITTING_KINDS } from '@/core/model/route';
import { FITTING_PRICE_FIELDS, PRICE_FIELDS, type PriceField } from '@/core/pricing/prices';
import { FieldNote } from '@/ui/Field';
import { Fold } from '@/ui/Fold';
import { Row } from '@/ui/layout';
import { LengthField } from '@/ui/length/LengthField';
import { FormTextField } from '@/ui/TextField';
import { textScale } from '@/ui/textStyles';

import { FeetField } from './FeetField';
import type { PricesForm } from './pricesForm';

const NARROWEST_FIELD = 136;

interface Props {
  control: PricesForm['control'];
  /** One of `PIPE_TYPES`. */
  type: PipeType;
  startsOpen?: boolean;
  focusedField?: PriceField;
  onSubmit: () => void;
}

/** The prices and shop figures of one material and size. */
export function PriceFields({ control, type, startsOpen, focusedField, onSubmit }: Props): ReactNode {
  const index = PIPE_TYPES.indexOf(type);
  const name = `entries.${index}` as const;
  const typed = useWatch({ control, name });
  const errors = useFormState({ control, name }).errors.entries?.[index];
  const priceCount = PRICE_FIELDS.filter((field) => typed[field].trim() !== '').length;

  const priceField = (field: PriceField, label: string): ReactNode => (
    <FormTextField
      key={field}
      control={control}
      name={`${name}.${field}`}
      label={label}
      inputMode="decimal"
      autoFocus={field === focusedField}
      onSubmitEditing={onSubmit}
    />
  );
  return (
    <View role="group" aria-label={pipeTypeLabel(type)}>
      <Fold
        title={pipeTypeLabel(type)}
        summary={priceCount > 0 ? countLabel(priceCount, 'price') : 'No prices yet'}
        startsOpen={startsOpen}
        heldOpen={Boolean(errors)}
      >
        <FieldGrid>
          {priceField('pipePerFt', 'Pipe per foot')}
          <FeetField control={control} name={`${name}.stockLenFt`} label="Stock length" />
          {FITTING_KINDS.filter((kind) => kind !== 'ELBOW45' || offers45(type.material)).map((kind) =>
            priceField(FITTING_PRICE_FIELDS[kind], FITTING_LABELS[kind]),
          )}
          {priceField('hanger', 'Hanger')}
        </FieldGrid>
        <Fold
          title="Kerf and hanger spacing"
          heldOpen={Boolean(errors?.kerfIn ?? errors?.hangerSpacingFt ?? errors?.riserSpacingFt)}
        >
          <LengthField
            control={control}
            name={`${name}.kerfIn`}
            label="Kerf"
            hint="What each cut wastes. A wheel cutter wastes nothing."
          />
          <FieldGrid>
            <FeetField control={control} name={`${name}.hangerSpacingFt`} label="Hanger spacing" />
            <FeetField control={control} name={`${name}.riserSpacingFt`} label="Riser spacing" />
          </FieldGrid>
          <FieldNote hint="The spacings start at common figures. Check them against your local code." />
        </Fold>
      </Fold>
    </View>
  );
}

function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  const cell = { flexGrow: 1, width: '30%', minWidth: NARROWEST_FIELD * Math.min(2, textScale()) } as const;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <View style={cell}>{child}</View>
      ))}
    </Row>
  );
}
