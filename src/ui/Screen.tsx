import { router, useFocusEffect, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './Button';
import { Page, type PageProps } from './Page';

const DOUBLE_TAP_MS = 200;

interface Props extends Omit<PageProps, 'leading'> {
  /** Where Back leads when the screen was opened by a link. The first screen has none. */
  parent?: Href;
}

/** A page in the navigation stack. */
export function Screen({ parent, ...page }: Props): ReactNode {
  const back = parent && <IconButton label="Back" icon={ArrowLeft} onPress={() => goBack(parent)} />;
  return (
    <View role="main" style={styles.screen}>
      <Page {...page} leading={back} />
      <DoubleTapShield />
    </View>
  );
}

export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Takes the second half of a double tap, which would otherwise press whatever the next screen has in that spot. */
function DoubleTapShield(): ReactNode {
  const [isUp, setUp] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setUp(true);
      };
    }, []),
  );
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
