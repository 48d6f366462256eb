import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { RouteStatus } from '@/core/model/route';
import type { RoutePage } from '@/features/shell/paths';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import type { TypedSettings } from './useTypedSettings';

const FIELD_NAMES: Record<string, string> = {
  name: "the route's name",
  clearanceIn: 'the clearance',
  start: 'the fittings at Start',
  end: 'the fittings at End',
};

interface Props {
  status: RouteStatus;
  typed: TypedSettings;
  onOpen: (page: RoutePage) => Promise<void>;
  onSolve: () => Promise<void>;
}

export function EditorActions({ status, typed, onOpen, onSolve }: Props): ReactNode {
  const { errors } = useFormState({ control: typed.control });
  const [wrongField] = Object.keys(errors);
  const isCurrent = status === 'CONVERTED' || (status === 'SOLVED' && !typed.isUnsaved);
  return (
    <>
      {(wrongField || status === 'STALE') && (
        <Text variant="label" tone={wrongField ? 'danger' : 'warning'} style={styles.prompt}>
          {wrongField
            ? `Check ${FIELD_NAMES[wrongField]} to go on.`
            : 'Something has changed. Re-solve before you cut.'}
        </Text>
      )}
      {status !== 'CONVERTED' && <Button grow label="Compare" onPress={() => onOpen('compare')} />}
      {isCurrent && <Button grow label="Review" onPress={() => onOpen('review')} />}
      <Button
        grow
        variant="primary"
        {...(isCurrent
          ? { label: '3D View', onPress: () => onOpen('view') }
          : { label: status === 'STALE' ? 'Re-solve' : 'Solve', onPress: onSolve })}
      />
    </>
  );
}

const styles = StyleSheet.create({ prompt: { width: '100%' } });
