import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { withItem, withoutId } from '@/core/collections';

import { requiredContext } from '../requiredContext';
import type { LayerProps } from './Layer.types';

// Layers are plain views over their screen. Native modals can freeze iOS when two close together, close a share sheet
// along with themselves, and keep Android's Back from the keypad.

interface OpenLayer extends LayerProps {
  id: string;
}

const [HostContext, useHost] = requiredContext<(change: (layers: OpenLayer[]) => OpenLayer[]) => void>('A layer host');

/** Goes around each screen, and draws its sheets and dialogs over it. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [layers, setLayers] = useState<OpenLayer[]>([]);
  const isCovered = layers.length > 0;
  const closeTopLayer = useEffectEvent(() => layers.at(-1)?.onRequestClose());

  useEffect(() => {
    if (!isCovered || !isFocused) return;
    navigation.setOptions({ gestureEnabled: false });
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeTopLayer();
      return true;
    });
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      back.remove();
    };
  }, [isCovered, isFocused, navigation]);

  return (
    <HostContext value={setLayers}>
      {[{ id: 'screen', children }, ...layers].map((layer, index) => (
        <View key={layer.id} collapsable={false} aria-hidden={index < layers.length} style={StyleSheet.absoluteFill}>
          {layer.children}
        </View>
      ))}
    </HostContext>
  );
}

/** Covers the screen with its children for as long as it is rendered. */
export function Layer(props: LayerProps): ReactNode {
  const id = useId();
  const setLayers = useHost();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => withoutId(layers, id));
  }, [id, setLayers]);

  useLayoutEffect(() => setLayers((layers) => withItem(layers, { ...props, id })), [id, props, setLayers]);

  return null;
}
