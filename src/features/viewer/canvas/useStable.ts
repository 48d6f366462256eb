import { dequal } from 'dequal';
import { useState } from 'react';

/** The same object for as long as the value's contents stay equal. */
export function useStable<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  if (dequal(held, value)) return held;
  setHeld(value);
  return value;
}
