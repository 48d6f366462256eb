import { sumOf } from '../../collections';
import { ORIGIN, pointAlong, type Vec3 } from '../../geometry/vector';
import { INCHES_PER_FOOT } from '../../lengths/units';
import type { FittingKind } from '../../model/route';
import type { RollingOffset } from '../../takeoff/rollingOffset';
import type { RouteTakeoff } from '../../takeoff/routeTakeoff';
import type { Piece } from '../../takeoff/stretches';
import { jointKindsOf } from '../cutRows';

const MOST_LINKS = 5;

/** A piece of pipe as it is drawn. */
export interface Link {
  tag: string;
  from: Vec3;
  to: Vec3;
}

/** The pipe that one dimension covers: from an end, an elbow, a valve or a union to the next. */
export interface Span {
  from: Vec3;
  to: Vec3;
  direction: Vec3;
  /** Its true length. */
  ctcIn: number;
  /** Couplings join these. */
  links: Link[];
  /** The fitting at each of its ends, or null at an end of the route. */
  joints: [FittingKind | null, FittingKind | null];
  /** On the first span of a rolled segment. */
  rollingOffset: RollingOffset | null;
}

/** A 3 in jog is drawn a quarter as long as a 25 ft run, so that both have room for their figures. */
function drawnLength({ cutIn }: Pick<Piece, 'cutIn'>, linkCount: number): number {
  return Math.max(1, (1 + 0.45 * Math.log2(1 + cutIn / INCHES_PER_FOOT)) / Math.sqrt(linkCount));
}

/** The middle of a very long run is drawn as one link. */
function abridged(pieces: readonly Piece[]): readonly Pick<Piece, 'tag' | 'cutIn'>[] {
  if (pieces.length <= MOST_LINKS) return pieces;
  const middle = pieces.slice(1, -1);
  const tag = `${middle[0].tag} to ${middle[middle.length - 1].tag}`;
  return [pieces[0], { tag, cutIn: sumOf(middle, ({ cutIn }) => cutIn) }, pieces[pieces.length - 1]];
}

/** The route as a fitter sketches it: every direction true, and no length to scale. */
export function spansOf(takeoff: RouteTakeoff): Span[] {
  const joints = jointKindsOf(takeoff);
  const spans: Span[] = [];
  let pieceCount = 0;
  let pen = ORIGIN;
  for (const { direction, stretches, rollingOffset } of takeoff.segments) {
    for (const [index, { terms, pieces }] of stretches.entries()) {
      const from = pen;
      const links: Link[] = [];
      const drawn = abridged(pieces);
      for (const piece of drawn) {
        const to = pointAlong(pen, direction, drawnLength(piece, drawn.length));
        links.push({ tag: piece.tag, from: pen, to });
        pen = to;
      }
      pieceCount += pieces.length;
      spans.push({
        ...{ from, to: pen, direction, links },
        ctcIn: terms[0].inches,
        joints: [spans.at(-1)?.joints[1] ?? null, joints[pieceCount - 1] ?? null],
        rollingOffset: index === 0 ? rollingOffset : null,
      });
    }
  }
  return spans;
}
