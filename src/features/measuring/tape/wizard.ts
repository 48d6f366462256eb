import type { Lengths } from '@/ui/length/useLengths';

import type { MeasureRequest } from '../request';
import type { TapeForms } from './tapeForms';
import type { TapeContext, TapeEvent } from './tapeMachine';

/** What each of the wizard's steps is built from. */
export interface Wizard {
  request: MeasureRequest;
  context: TapeContext;
  send: (event: TapeEvent) => void;
  forms: TapeForms;
  format: Lengths['format'];
}
