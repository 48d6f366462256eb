import type { Figure } from '../takeoff/text';

/** `Rise 12", Roll 8"`. */
export function figuresText(figures: readonly Figure[]): string {
  return figures.map(({ label, text }) => `${label} ${text}`).join(', ');
}
