import type { ReactNode } from 'react';
import * as v from 'valibot';

import { NameSchema } from '@/core/model/primitives';
import { Dialog } from '@/ui/Dialog';
import { FormTextField } from '@/ui/TextField';
import { useOneAtATime } from '@/ui/useOneAtATime';
import { useSchemaForm } from '@/ui/useSchemaForm';

const NameFormSchema = v.object({ name: NameSchema });

interface Props {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** The dialog closes where this resolves to something. */
  onConfirm: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ title, confirmLabel, initialName = '', onConfirm, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useSchemaForm(NameFormSchema, { name: initialName });
  const confirm = useOneAtATime(
    handleSubmit(async ({ name }) => {
      if (await onConfirm(name)) onClose();
    }),
  );
  return (
    <Dialog title={title} confirm={{ label: confirmLabel, onPress: confirm }} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        placeholder="Customer, address or job number"
        autoFocus
        replacesOnFocus
        submitBehavior="submit"
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
