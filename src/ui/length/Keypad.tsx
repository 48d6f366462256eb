import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatFraction } from '@/core/lengths/format';
import { afterKey, type LengthKey } from '@/core/lengths/keys';

import { SPACE, themedStyles } from '../theme';
import { KeyCap, type KeyCapProps } from './KeyCap';
import type { KeypadTarget } from './keypadHost';
import { useLengths } from './useLengths';

const DIGITS = [...'123456789'];
// Four to a row, in the tape's order, so that each row ends on a quarter inch.
const SIXTEENTHS = Array.from({ length: 15 }, (_, index) => formatFraction(index + 1, 16));
const ODD_32NDS = Array.from({ length: 16 }, (_, index) => formatFraction(2 * index + 1, 32));

// A browser would otherwise move the focus from the field to whatever is pressed.
const keepsFocus: object = { onMouseDown: (event: Event) => event.preventDefault() };

/** Digits on the left and the tape's marks on the right: any sixteenth is one tap. */
export function Keypad({ target }: { target: KeypadTarget }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isMetric = useLengths().unit === 'MILLIMETERS';
  const [isShifted, setShifted] = useState(false);
  const marks = isMetric ? isShifted && SIXTEENTHS : isShifted ? ODD_32NDS : SIXTEENTHS;

  const wire = (key: LengthKey): Pick<KeyCapProps, 'onPress' | 'disabled'> => ({
    disabled: afterKey(target.text, key) === null,
    onPress() {
      target.onKey(key);
      if (key.type === 'fraction') setShifted(false);
    },
  });
  const digit = (text: string): ReactNode => (
    <KeyCap key={text} share={1 / 3} kind="digit" label={text} {...wire({ type: 'digit', text })} />
  );

  return (
    <View role="group" aria-label="Keypad" {...keepsFocus} style={[styles.dock, { paddingBottom: bottom + SPACE.xs }]}>
      <View style={styles.band}>
        <View style={[styles.block, styles.digits]}>
          {DIGITS.map(digit)}
          <KeyCap share={1 / 3} kind="digit" label="−" spokenLabel="Minus" {...wire({ type: 'minus' })} />
          {digit('0')}
          <KeyCap share={1 / 3} kind="digit" label="." spokenLabel="Decimal point" {...wire({ type: 'point' })} />
        </View>
        {marks && (
          <View style={[styles.block, styles.marks]}>
            {marks.map((text) => (
              <KeyCap key={text} share={1 / 4} kind="mark" label={text} {...wire({ type: 'fraction', text })} />
            ))}
            {marks === SIXTEENTHS && <KeyCap share={1 / 4} label="Clear" {...wire({ type: 'clear' })} />}
          </View>
        )}
      </View>
      <View style={styles.band}>
        {marks ? (
          <>
            <KeyCap label="ft" spokenLabel="Feet" {...wire({ type: 'unit', text: "'" })} />
            <KeyCap label="in" spokenLabel="Inches" {...wire({ type: 'unit', text: '"' })} />
          </>
        ) : (
          <>
            <KeyCap label="m" spokenLabel="Meters" {...wire({ type: 'unit', text: ' m' })} />
            <KeyCap label="cm" spokenLabel="Centimeters" {...wire({ type: 'unit', text: ' cm' })} />
          </>
        )}
        <KeyCap label={isMetric ? 'ft/in' : '32nds'} isOn={isShifted} onPress={() => setShifted(!isShifted)} />
        <KeyCap label="Backspace" icon={Delete} {...wire({ type: 'backspace' })} />
        <KeyCap label="Hide keypad" icon={KeyboardOff} onPress={() => target.input.blur()} />
        <KeyCap
          share={2 / 7}
          kind="main"
          label={target.isLast ? 'Done' : 'Next'}
          spokenLabel={target.isLast ? 'Done' : 'Next field'}
          onPress={target.onNext}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    alignItems: 'center',
    padding: SPACE.xs / 2,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.ground,
  },
  band: { width: '100%', maxWidth: 520, flexDirection: 'row' },
  block: { flexDirection: 'row', flexWrap: 'wrap' },
  digits: { flex: 3 },
  marks: { flex: 4 },
}));
