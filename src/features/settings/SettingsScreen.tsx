import { useQueryClient } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { LENGTH_UNITS, type LengthUnit } from '@/core/model/settings';
import { useProjectFiles } from '@/features/files/useProjectFiles';
import { useStore } from '@/features/shell/services';
import { Choice } from '@/ui/Choice';
import { FieldNote } from '@/ui/Field';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { List, Panel } from '@/ui/Panel';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';

import { SETTINGS_KEY } from './SettingsProvider';

const UNIT_LABELS: Record<LengthUnit, string> = {
  INCHES: 'Inches',
  FEET_INCHES: 'Feet and inches',
  MILLIMETERS: 'Millimeters',
};

const EXAMPLE_IN = 147.5;

export function SettingsScreen(): ReactNode {
  const store = useStore();
  const queryClient = useQueryClient();
  const attempt = useAttempt();
  const files = useProjectFiles();
  const { unit, format } = useLengths();

  const chooseUnit = (lengthUnit: LengthUnit): Promise<boolean> =>
    attempt('Not saved.', async () => {
      await store.saveSettings({ lengthUnit });
      queryClient.setQueryData(SETTINGS_KEY, { lengthUnit });
    });

  return (
    <Screen title="Settings" parent="/">
      <Section title="Lengths">
        <Panel>
          <Text variant="readout">{format(EXAMPLE_IN)}</Text>
          <Choice
            label="Show lengths in"
            hint="This changes how lengths are shown and exported, never what is stored."
            options={LENGTH_UNITS}
            labelOf={(option) => UNIT_LABELS[option]}
            value={unit}
            onChange={chooseUnit}
          />
        </Panel>
      </Section>
      <Section title="Your data">
        <List>
          <ListRow title="Back up all projects" detail="As one file" icon={Archive} onPress={files.backUpAll} />
          <ListRow
            title="Open a file"
            detail="A project or a backup. Nothing is overwritten."
            icon={FolderOpen}
            onPress={files.openFile}
          />
        </List>
        <FieldNote hint="Projects are kept on this device, and the app sends nothing anywhere. Keep a backup somewhere else." />
      </Section>
    </Screen>
  );
}
