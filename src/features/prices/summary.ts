import { offers45 } from '@/core/catalog/catalog';
import type { LengthUnit } from '@/core/model/settings';
import { formatUnitPrice } from '@/core/pricing/money';
import { stockLengthIn, type Prices } from '@/core/pricing/prices';
import { feetText } from '@/core/takeoff/text';

/** `Pipe $2.00/ft · 90° $3.10 · 45° — · 10 ft sticks`. */
export function pricesSummary(prices: Prices, currency: string, unit: LengthUnit): string {
  return [
    `Pipe ${formatUnitPrice(prices.pipePerFt, currency)}${prices.pipePerFt === null ? '' : '/ft'}`,
    `90° ${formatUnitPrice(prices.elbow90, currency)}`,
    ...(offers45(prices.material) ? [`45° ${formatUnitPrice(prices.elbow45, currency)}`] : []),
    `${feetText(stockLengthIn(prices), unit)} sticks`,
  ].join(' · ');
}
