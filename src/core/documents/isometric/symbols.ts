import type { Projection } from '../../drawing/projection';
import { FACE_NORMALS } from '../../geometry/face';
import { AXIS_NAMES, pointAlong, type Vec3 } from '../../geometry/vector';
import { FACE_WORDS, FITTING_LABELS } from '../../model/labels';
import type { FittingKind } from '../../model/route';
import { markup, type Markup } from '../markup';
import { headingOnPaper, placed } from './paper';

// Each is the half of a fitting that lies along +X from its center, so that two of them make any turn.
export const FITTING_HALVES: Record<FittingKind, Markup> = {
  ELBOW90: markup`<path class="elbow" d="M0 0H10"/><path d="M10 -4.5h2v9h-2Z"/>`,
  ELBOW45: markup`<path class="elbow" d="M0 0H9"/><path class="outline" d="M9 -4.5h3v9H9Z"/>`,
  COUPLING: markup`<path d="M-0.3 -5H6V5H-0.3Z"/>`,
  ADAPTER: markup`<path class="outline" d="M0 -7L7 -4V4L0 7Z"/>`,
  UNION: markup`<path class="outline" d="M0 -5H6V5H0ZM0 -9V9"/>`,
  VALVE: markup`<path class="outline" d="M0 0L11 -7V7Z"/>`,
};

export function straightFitting(kind: FittingKind): Markup {
  return markup`${FITTING_HALVES[kind]}<g transform="scale(-1 1)">${FITTING_HALVES[kind]}</g>`;
}

/** Opens toward −X, over whatever slides into it. */
export const SOCKET = markup`<path class="socket" d="M-8 -5.5H0V5.5H-8"/>`;

export function legend(kinds: readonly FittingKind[]): Markup {
  return markup`${kinds.map(
    (kind) =>
      markup`<span><svg width="26" height="20" viewBox="-13 -10 26 20">${straightFitting(kind)}</svg>${FITTING_LABELS[kind]}</span>`,
  )}`;
}

export function compass(projection: Projection): Markup {
  const center: Vec3 = [0, 0, 0];
  const arms = AXIS_NAMES.map((axis) => {
    const heading = headingOnPaper(projection, FACE_NORMALS[`+${axis}`]);
    const [x, y] = pointAlong(center, heading, axis === 'Z' ? 28 : 25);
    const anchor = axis === 'Z' ? 'middle' : x > 0 ? 'start' : 'end';
    return markup`
      ${placed(center, heading, markup`<path class="hairline" d="M0 0H18"/><path d="M22 0L15 -2.5V2.5Z"/>`)}
      <text x="${x}" y="${y + 3}" text-anchor="${anchor}">+${axis} ${FACE_WORDS[`+${axis}`]}</text>`;
  });
  return markup`<svg class="compass" width="144" height="58" viewBox="-72 -37 144 58">${arms}</svg>`;
}
