import { countLabel, FITTING_LABELS } from '@/core/model/labels';
import type { LengthUnit } from '@/core/model/settings';
import { totalText } from '@/core/pricing/cost';
import { formatMoney } from '@/core/pricing/money';
import type { Alternative } from '@/core/project/alternatives';
import { roundedToTape } from '@/core/takeoff/rounding';
import { cutText, sticksText } from '@/core/takeoff/text';

interface Measure {
  name: string;
  text: string;
  isLeast: boolean;
  /** How it stands against the others: `Shortest`, or `+12"`. Empty where they are all alike. */
  mark: string;
}

export function measuresOf(one: Alternative, all: readonly Alternative[], unit: LengthUnit): Measure[] {
  const { materials, cost, project } = one;

  function standing(
    least: string,
    amountOf: (each: Alternative) => number,
    format: (amount: number) => string,
  ): Pick<Measure, 'isLeast' | 'mark'> {
    const amounts = all.map(amountOf);
    const excess = amountOf(one) - Math.min(...amounts);
    const isLeast = excess === 0;
    return { isLeast, mark: new Set(amounts).size === 1 ? '' : isLeast ? least : `+${format(excess)}` };
  }

  const fittings = materials.fittings
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) =>
      kind.startsWith('ELBOW')
        ? `${count}\u00a0×\u00a0${kind.slice(-2)}°`
        : countLabel(count, FITTING_LABELS[kind].toLowerCase()),
    );
  // With a price missing, the option that leaves the most out would look the cheapest.
  const areCostsWhole = all.every((each) => !each.cost.isPartial);
  return [
    {
      name: 'Pipe',
      text: cutText(materials.pipeIn, unit, materials.isEstimate),
      ...standing(
        'Shortest',
        (each) => roundedToTape(each.materials.pipeIn, unit),
        (inches) => cutText(inches, unit, false),
      ),
    },
    {
      name: 'Sticks',
      text: sticksText(materials.plan, unit),
      ...standing('Fewest', (each) => each.materials.plan.sticks.length, String),
    },
    {
      name: 'Cost',
      text: totalText(cost, project.currency),
      ...standing(
        'Cheapest',
        (each) => (areCostsWhole ? (each.cost.amountMinor ?? 0) : 0),
        (minor) => formatMoney(minor, project.currency),
      ),
    },
    {
      name: 'Fittings',
      text: fittings.join(', ') || 'None',
      ...standing('Fewest', (each) => each.fittingCount, String),
    },
  ];
}
