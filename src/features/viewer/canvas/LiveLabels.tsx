import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { LabelLayout, LabelSizes } from '@/core/drawing/frame/labelLayout';
import type { Label } from '@/core/drawing/model/types';
import { Text, type Tone } from '@/ui/Text';
import { SPACE, themedStyles } from '@/ui/theme';

const TONES: Record<Label['kind'], Tone> = {
  end: 'panel',
  marker: 'onAccent',
  selected: 'onAccent',
  alarm: 'danger',
  length: 'ink',
  route: 'ink',
  name: 'muted',
};

interface Placement {
  layout: DerivedValue<LabelLayout>;
  /** Each label reports its size here, so that large text is laid out as surely as small. */
  sizes: SharedValue<LabelSizes>;
}

type TagProps = Placement & Pick<Label, 'kind' | 'text'> & { id: string };

const Tag = memo(function Tag({ id, kind, text, layout, sizes }: TagProps): ReactNode {
  const styles = useStyles();
  const place = useAnimatedStyle(() => {
    const rect = layout.get().rects[id];
    if (!rect) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: Math.round(rect.left) }, { translateY: Math.round(rect.top) }] };
  });

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0) scheduleOnUI(() => sizes.set({ ...sizes.get(), [id]: { width, height } }));
  }

  return (
    <Animated.View testID="label" onLayout={measure} style={[styles.tag, styles[kind], place]}>
      <Text variant={kind === 'name' ? 'note' : 'label'} tone={TONES[kind]} numberOfLines={1}>
        {text}
        {(kind === 'length' || kind === 'selected') && (
          <Text variant="note" tone={kind === 'length' ? 'muted' : 'onAccent'}>
            {' c-c'}
          </Text>
        )}
      </Text>
    </Animated.View>
  );
});

interface Props extends Placement {
  labels: readonly Label[];
}

export function LiveLabels({ labels, layout, sizes }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.labels]}>
      {labels.map(({ key, kind, text }) => (
        <Tag key={key} id={key} kind={kind} text={text} layout={layout} sizes={sizes} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  labels: { pointerEvents: 'none' },
  tag: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: '60%',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: SPACE.xs,
  },
  end: { backgroundColor: colors.ink },
  marker: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.accent, borderColor: colors.onAccent },
  alarm: { backgroundColor: colors.dangerWash, borderColor: colors.danger },
  length: { backgroundColor: colors.panel, borderColor: colors.outline },
  route: { backgroundColor: colors.panel, borderColor: colors.outline },
  name: { backgroundColor: `${colors.canvas}D9`, borderWidth: 0 },
}));
