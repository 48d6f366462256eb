import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldNote } from './Field';
import { Column } from './layout';
import { Text } from './Text';
import { ICON_SIZE, SPACE, TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** What is set inside, so that nothing in force is hidden. */
  summary?: string;
  startsOpen?: boolean;
  /** Opens it and holds it open, as while a field inside has an error. */
  heldOpen?: boolean;
  children: ReactNode;
}

/** Rare options, folded away. */
export function Fold({ title, summary, startsOpen = false, heldOpen = false, children }: Props): ReactNode {
  const colors = useColors();
  const [isOpen, setOpen] = useState(startsOpen);
  if (heldOpen && !isOpen) setOpen(true);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Column gap="sm">
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.header}>
        <Column fill gap="none">
          <Text variant="strong">{title}</Text>
          <FieldNote hint={summary} />
        </Column>
        <Chevron size={ICON_SIZE} color={colors.muted} />
      </Touchable>
      {isOpen && <Column gap="lg">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
