const UNIT_PRICE_DIGITS = 6;

interface CurrencyFormats {
  minorPerMajor: number;
  amount: Intl.NumberFormat;
  unitPrice: Intl.NumberFormat;
}

// A number format is slow to make, above all on a phone.
const formatsByCurrency = new Map<string, CurrencyFormats>();

function formatsOf(currency: string): CurrencyFormats {
  let formats = formatsByCurrency.get(currency);
  if (!formats) {
    const options = { style: 'currency', currency } as const;
    const amount = new Intl.NumberFormat('en-US', options);
    const unitPrice = new Intl.NumberFormat('en-US', { ...options, maximumFractionDigits: UNIT_PRICE_DIGITS });
    formats = { minorPerMajor: 10 ** (amount.resolvedOptions().maximumFractionDigits ?? 2), amount, unitPrice };
    formatsByCurrency.set(currency, formats);
  }
  return formats;
}

/** What stands in for a price, or an amount, that is not known. */
export const MISSING = '—';

/** To whole cents, or whatever the currency's smallest unit is. Halves go up. */
export function toMinorUnits(amount: number, currency: string): number {
  // 1.005 × 100 is 100.49999999999999 in binary.
  return Math.round(Number((amount * formatsOf(currency).minorPerMajor).toFixed(6)));
}

/** `$13.77`, from 1377. */
export function formatMoney(minorUnits: number | null, currency: string): string {
  const { amount, minorPerMajor } = formatsOf(currency);
  return minorUnits === null ? MISSING : amount.format(minorUnits / minorPerMajor);
}

/** `$4.50` or `$0.455`: a unit price keeps its fractions of a cent. */
export function formatUnitPrice(price: number | null, currency: string): string {
  return price === null ? MISSING : formatsOf(currency).unitPrice.format(price);
}
