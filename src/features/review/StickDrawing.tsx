import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Material } from '@/core/model/pipe';
import type { Stick } from '@/core/stock/cuttingPlan';
import { useDrawingColors } from '@/ui/drawingColors';
import { Text } from '@/ui/Text';
import { textScale } from '@/ui/textStyles';
import { themedStyles } from '@/ui/theme';

/** The share of a stick that one character of a tag needs on a small phone. */
const CHARACTER_SHARE = 0.032;

/** A stick to scale: its pieces solid, and its offcut an empty outline. The text beside it says the same. */
export function StickDrawing({
  stick,
  stockIn,
  material,
}: {
  stick: Stick;
  stockIn: number;
  material: Material;
}): ReactNode {
  const styles = useStyles();
  const { fill, stroke } = useDrawingColors().finishes[material];
  const scale = textScale();
  const span = (startIn: number, lengthIn: number): ViewStyle => ({
    left: `${(100 * startIn) / stockIn}%`,
    width: `${(100 * lengthIn) / stockIn}%`,
  });
  return (
    <View aria-hidden style={{ height: 24 * scale }}>
      {stick.offcutIn > 0 && (
        <View style={[styles.part, styles.offcut, span(stockIn - stick.offcutIn, stick.offcutIn)]} />
      )}
      {stick.pieces.map(({ tag, startIn, cutIn }) => (
        <View key={startIn} style={[styles.part, span(startIn, cutIn), { backgroundColor: fill, borderColor: stroke }]}>
          {cutIn / stockIn > (tag.length + 0.5) * CHARACTER_SHARE * scale && (
            <Text variant="label" tone="onAccent">
              {tag}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  part: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 2,
  },
  offcut: { borderStyle: 'dashed', borderColor: colors.outline },
}));
