import { textScale } from './textStyles';

/** Past this, words no longer fit side by side on a phone. */
export function isTextLarge(): boolean {
  return textScale() > 1.3;
}
