import { FITTING_LABELS, ROLE_LABELS } from '../model/labels';
import type { FittingKind } from '../model/route';
import type { RouteTakeoff, SegmentTakeoff } from '../takeoff/routeTakeoff';
import type { Piece } from '../takeoff/stretches';

/** A piece as a cut list gives it. */
interface CutRow extends Piece, Pick<SegmentTakeoff, 'direction' | 'rollingOffset'> {
  /** `Start to Coupling`. */
  between: string;
  /** Null where the piece carries on from a coupling, and so shares the dimension above it. */
  ctcIn: number | null;
}

/** The fitting that follows each piece but the last. */
export function jointKindsOf({ route, fittings }: RouteTakeoff): FittingKind[] {
  return fittings.slice(route.start.hub ? 1 : 0, route.end.hub ? -1 : undefined).map(({ kind }) => kind);
}

export function cutRowsOf(takeoff: RouteTakeoff): CutRow[] {
  const names = [ROLE_LABELS.start, ...jointKindsOf(takeoff).map((kind) => FITTING_LABELS[kind]), ROLE_LABELS.end];
  return takeoff.segments
    .flatMap(({ direction, rollingOffset, stretches }) =>
      stretches.flatMap(({ terms, pieces }) =>
        pieces.map((piece, index) => ({
          ...piece,
          direction,
          rollingOffset,
          ctcIn: index === 0 ? terms[0].inches : null,
        })),
      ),
    )
    .map((row, index) => ({ ...row, between: `${names[index]} to ${names[index + 1]}` }));
}
