import type { UseDeskInput } from './useDeskInput.types';

/** A phone has gestures alone. */
export const useDeskInput: UseDeskInput = () => false;
