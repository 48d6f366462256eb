import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import { afterKey, type LengthKey } from '@/core/lengths/keys';

import { useOneAtATime } from '../useOneAtATime';
import { useKeypadHost, usesKeypad } from './keypadHost';

interface Options {
  input: TextInput | null;
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onCommit: () => void;
  onSubmit?: () => unknown;
}

interface LengthInput {
  isFocused: boolean;
  /** The keypad's next key replaces the text. */
  isReplacing: boolean;
  inputProps: TextInputProps;
  /** Sets the text as if it had been typed and the field then left. */
  replace: (text: string) => void;
}

/** How a length field takes keys, from the app's keypad or a keyboard, and hands the focus on. */
export function useLengthInput(options: Options): LengthInput {
  const { input, text, autoFocus, onChangeText, onCommit, onSubmit } = options;
  const host = useKeypadHost();
  const [hasKeypad] = useState(usesKeypad);
  const [isFocused, setFocused] = useState(false);
  const [isAllSelected, setAllSelected] = useState(false);
  const submit = useOneAtATime(() => onSubmit?.());
  const isCommitted = useRef(false);
  const hasKeyboard = useRef(false);
  const keptText = isAllSelected ? '' : text;

  function change(next: string): void {
    isCommitted.current = false;
    setAllSelected(false);
    onChangeText(next);
  }

  function commit(): void {
    if (!isCommitted.current) onCommit();
    isCommitted.current = true;
  }

  function replace(next: string): void {
    change(next);
    commit();
  }

  /** Returns whether there was another field to go to. */
  function moveOn(): boolean {
    commit();
    const next = input && host.fieldAfter(input);
    if (next) next.focus();
    else if (hasKeypad) input?.blur();
    return Boolean(next);
  }

  const pressKey = useEffectEvent((key: LengthKey) => change(afterKey(keptText, key) ?? text));
  const pressNext = useEffectEvent(() => moveOn() || submit());

  useEffect(() => (input ? host.addField(input) : undefined), [host, input]);

  useEffect(() => {
    if (!input || !isFocused || !hasKeypad) return;
    const isLast = !host.fieldAfter(input);
    return host.claimKeypad({
      input,
      text: keptText,
      isLast,
      onKey: (key) => pressKey(key),
      onNext: () => pressNext(),
    });
  }, [host, input, isFocused, hasKeypad, keptText]);

  useEffect(() => {
    if (!input || !autoFocus) return;
    // Not at once: a sheet first notes what opened it, to give that the focus back when it closes.
    const timer = setTimeout(() => input.focus());
    return () => clearTimeout(timer);
  }, [input, autoFocus]);

  const inputProps: TextInputProps = {
    value: text,
    inputMode: hasKeypad ? 'none' : 'text',
    autoComplete: 'off',
    autoCorrect: false,
    autoCapitalize: 'none',
    // react-native-web does not know `submitBehavior`.
    blurOnSubmit: false,
    onChangeText: change,
    onKeyPress: () => (hasKeyboard.current = true),
    onSelectionChange({ nativeEvent: { selection } }) {
      // The keypad works at the end of the text, so that is where the caret belongs.
      if (
        input &&
        hasKeypad &&
        !hasKeyboard.current &&
        selection.start === selection.end &&
        selection.end < text.length
      )
        moveCaret(input, text.length);
      // A phone moves the selection by itself, also between two keys, so there the first key alone replaces the text.
      if (Platform.OS === 'web')
        setAllSelected(selection.start === 0 && selection.end > 0 && selection.end >= text.length);
    },
    onFocus(event) {
      setFocused(true);
      setAllSelected(true);
      isCommitted.current = false;
      if (Platform.OS === 'web') (event.target as unknown as HTMLInputElement).select();
    },
    onBlur() {
      setFocused(false);
      commit();
    },
    onSubmitEditing: () => moveOn() || submit(),
  };
  return { isFocused, isReplacing: hasKeypad && isFocused && keptText !== text, inputProps, replace };
}

function moveCaret(input: TextInput, position: number): void {
  if (Platform.OS === 'web') (input as unknown as HTMLInputElement).setSelectionRange(position, position);
  else input.setSelection(position, position);
}
