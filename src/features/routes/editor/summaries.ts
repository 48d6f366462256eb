import { countLabel, FITTING_LABELS } from '@/core/model/labels';
import type { Route, RouteNode } from '@/core/model/route';
import type { Lengths } from '@/ui/length/useLengths';

// One line each for what a fold holds, so that no setting in force is out of sight.

type Format = Lengths['format'];

function line(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function endFittingsSummary({ hub, straightIn }: RouteNode, format: Format): string {
  return line([
    hub && `${FITTING_LABELS[hub.kind]} laying ${format(hub.layingLengthIn, 'fine')}`,
    straightIn > 0 && `${format(straightIn)} straight`,
  ]);
}

export function searchSummary({ clearanceIn, gridStepIn, forceAlign }: Route, format: Format): string {
  return line([
    `${format(clearanceIn)} clearance`,
    `${format(gridStepIn)} grid`,
    `Force Align ${forceAlign === 'NONE' ? 'off' : forceAlign}`,
  ]);
}

export function steeringSummary({ rollingOffsets, fewestElbows, neverRise, passThrough }: Route): string {
  return line([
    rollingOffsets && 'Rolling offsets',
    fewestElbows && 'Fewest elbows',
    neverRise && 'Never rise',
    passThrough.length > 0 && countLabel(passThrough.length, 'pass-through point'),
  ]);
}
