import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useOneAtATime } from './useOneAtATime';

/** While a promise that it returns is pending, further presses are ignored. */
export type PressHandler = () => unknown;

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. */
export function Touchable({ onPress, role = 'button', style, disabled, ...props }: Props): ReactNode {
  const press = useOneAtATime(onPress);

  // react-native-web gives the space bar to buttons alone, though radios and switches are expected to take it.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || disabled || event.key !== ' ') return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...props}
      {...({ onKeyDown } as object)}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
