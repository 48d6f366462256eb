import type { ReactNode } from 'react';

import { Column } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" variant="label" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
}
