import { countLabel } from '../model/labels';
import { splitToStock } from './couplings';
import type { Seat } from './inlineFittings';
import { cutBetween, inlineJoint, totalOf, type Term } from './joints';
import { straightsOf, type Leg, type Run } from './run';

/** One length of pipe to cut. */
export interface Piece {
  /** `2` where segment 2 is one piece, otherwise `2a`, `2b`… from Start. */
  tag: string;
  segmentIndex: number;
  cutIn: number;
  /** From the segment's first corner to where the piece begins. */
  offsetIn: number;
}

/** The pipe between two joints: a whole segment, or the part of it on one side of a valve or union. */
export interface Stretch {
  /** `Start to 90° elbow`. */
  title: string;
  /** Center to center first. They add up to the pieces. */
  terms: Term[];
  /** More than one where couplings join them. */
  pieces: Piece[];
}

/** `seats` are the leg's own, in order. */
export function stretchesOf(run: Run, leg: Leg, seats: readonly Seat[], stockIn: number): Stretch[] {
  const { couplingGapIn } = run.pipe;
  const straights = straightsOf(run, leg);
  const stops = [
    { joint: leg.joints[0], atIn: 0, straightIn: straights[0] },
    ...seats.map(({ fitting, offsetIn }) => ({ joint: inlineJoint(fitting), atIn: offsetIn, straightIn: 0 })),
    { joint: leg.joints[1], atIn: leg.ctcIn, straightIn: straights[1] },
  ];
  let pieceCount = 0;

  return stops.slice(1).map((last, index) => {
    const first = stops[index];
    const ctcIn = last.atIn - first.atIn;
    const cuts = splitToStock(cutBetween(first.joint, last.joint, ctcIn), stockIn, run.pipe);
    // Whole sticks go toward the end that asks for straight pipe, which keeps couplings away from it.
    if (last.straightIn > first.straightIn) cuts.reverse();

    const isWholeSegment = seats.length === 0 && cuts.length === 1;
    const pieces: Piece[] = [];
    let offsetIn = first.atIn - totalOf(first.joint.terms);
    for (const cutIn of cuts) {
      const tag = `${leg.index + 1}${isWholeSegment ? '' : letters(pieceCount++)}`;
      pieces.push({ tag, segmentIndex: leg.index, cutIn, offsetIn });
      offsetIn += cutIn + couplingGapIn;
    }

    const terms = [{ label: 'Center to center', inches: ctcIn }, ...first.joint.terms, ...last.joint.terms];
    const gapCount = cuts.length - 1;
    if (gapCount > 0) terms.push({ label: countLabel(gapCount, 'coupling gap'), inches: -gapCount * couplingGapIn });
    return { title: `${first.joint.name} to ${last.joint.name}`, terms, pieces };
  });
}

/** a to z, then aa, ab… */
function letters(index: number): string {
  return (index >= 26 ? letters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(97 + (index % 26));
}
