import { useCallback, useEffect, useMemo, useState, type RefObject } from 'react';
import { BackHandler, Platform, type ScrollView, type TextInput } from 'react-native';

import type { LengthKey } from '@/core/lengths/keys';

import { requiredContext } from '../requiredContext';
import { scrollIntoView } from '../scrollIntoView';
import { textScale } from '../textStyles';

/** Room for a field's label above it, and for the start of a message below. */
const REVEAL_MARGIN = 36;
/** The keypad outstays the focus, so that it neither blinks between fields nor moves a button in mid-press. */
const LINGER_MS = 150;
const DOCUMENT_POSITION_FOLLOWING = 4;

/** The length field that has the focus. */
export interface KeypadTarget {
  input: TextInput;
  /** What the next key adds to. It is empty while the field's whole text is selected. */
  text: string;
  isLast: boolean;
  onKey: (key: LengthKey) => void;
  onNext: () => void;
}

interface KeypadHost {
  /** Returns the function that takes the field out again. */
  addField: (input: TextInput) => () => void;
  fieldAfter: (input: TextInput) => TextInput | undefined;
  /** Returns the function that lets the keypad go. */
  claimKeypad: (target: KeypadTarget) => () => void;
}

export const [KeypadHostContext, useKeypadHost] = requiredContext<KeypadHost>('The page that a length field needs');

/** A phone's own number pad has no minus, slash or quote, so a touch screen gets the app's. */
export function usesKeypad(): boolean {
  return Platform.OS !== 'web' || window.matchMedia('(pointer: coarse)').matches;
}

interface PageKeypad {
  host: KeypadHost;
  target: KeypadTarget | null;
  /** Call it when the scrolling area changes size. */
  revealField: () => void;
}

/** Links a page's length fields to each other and to its keypad, and keeps the one in use clear of the keys. */
export function usePageKeypad(scroller: RefObject<ScrollView | null>): PageKeypad {
  const [target, setTarget] = useState<KeypadTarget | null>(null);
  const input = target?.input;

  const host = useMemo((): KeypadHost => {
    const fields = new Set<TextInput>();
    return {
      addField(field) {
        fields.add(field);
        return () => fields.delete(field);
      },
      fieldAfter(field) {
        const inPageOrder = [...fields].sort((a, b) =>
          a.compareDocumentPosition(b) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1,
        );
        return inPageOrder[inPageOrder.indexOf(field) + 1];
      },
      claimKeypad(claim) {
        setTarget(claim);
        return () => void setTimeout(() => setTarget((current) => (current === claim ? null : current)), LINGER_MS);
      },
    };
  }, []);

  const revealField = useCallback(() => {
    if (target && scroller.current) scrollIntoView(target.input, scroller.current, REVEAL_MARGIN * textScale());
  }, [target, scroller]);

  useEffect(revealField, [revealField]);

  useEffect(() => {
    if (!input || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      input.blur();
      return true;
    });
    return () => back.remove();
  }, [input]);

  return { host, target, revealField };
}
