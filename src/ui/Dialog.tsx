import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Layer } from './layer/Layer';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';
import { ToastOutlet } from './Toast';
import type { PressHandler } from './Touchable';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: { label: string; isDestructive?: boolean; onPress: PressHandler };
  closeLabel?: string;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, children, confirm, closeLabel = 'Cancel', onClose }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Layer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.center}>
          <View style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {message !== undefined && <Text>{message}</Text>}
              {children}
              <ToastOutlet errorsOnly />
              <Row wrap>
                <Button grow label={closeLabel} onPress={onClose} />
                {confirm && (
                  <Button
                    grow
                    variant={confirm.isDestructive ? 'danger' : 'primary'}
                    label={confirm.label}
                    onPress={confirm.onPress}
                  />
                )}
              </Row>
            </ScrollView>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS * 2,
    backgroundColor: colors.panel,
  },
  content: { padding: SPACE.lg, gap: SPACE.lg },
}));
