import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import type { PointSource } from '@/core/model/primitives';
import type { Sight } from '@/devices/sight.types';
import { Button, type Action } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

import { METHOD_LABELS } from '../request';
import type { Missing } from './arMachine';

const CAUSES: Record<Missing, string> = {
  motion: 'No motion sensor answered.',
  camera: 'Camera access was denied, or no camera would start.',
};

interface Props {
  missing: readonly Missing[];
  sights: readonly Sight[];
  onTry: (sight: Sight) => void;
  onSwitch: (method: PointSource) => void;
}

export function Unavailable({ missing, sights: [usual, ...others], onTry, onSwitch }: Props): ReactNode {
  const remedies: Action[] = [{ label: 'Try again', onPress: () => onTry(usual) }];
  // A phone asks only once. After that, the permission is in its settings.
  if (Platform.OS !== 'web' && missing.includes('camera')) {
    remedies.push({ label: 'Open settings', onPress: () => Linking.openSettings() });
  }
  return (
    <Column>
      <Notice
        mood="warning"
        title="AR Assist unavailable — use Manual or Tape Wizard"
        message={missing.map((part) => CAUSES[part]).join(' ')}
        actions={remedies}
      />
      <Button variant="primary" label={METHOD_LABELS.MANUAL} onPress={() => onSwitch('MANUAL')} />
      <Button label={METHOD_LABELS.TAPE} onPress={() => onSwitch('TAPE')} />
      {others.map((sight) => (
        <Button key={sight.name} label={`Use ${sight.name}`} onPress={() => onTry(sight)} />
      ))}
    </Column>
  );
}
