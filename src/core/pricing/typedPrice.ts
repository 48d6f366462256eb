import { MAX_PRICE } from '../model/limits';

/** A blank field is a missing price. */
type ParsedPrice = { ok: true; price: number | null } | { ok: false; message: string };

const LONGEST_TEXT = 40;

/** `$`, `CA$`, `€` or `USD`. Not `¢`, which changes what the number means. */
const CURRENCY_MARK = '(?:[A-Z]{0,2}[$€£¥₹₩₪₱]|[A-Z]{3})';
const AROUND_NUMBER = new RegExp(`^${CURRENCY_MARK} ?| ?${CURRENCY_MARK}$`, 'g');

/** `1,250` and `1.250` are each a thousand times more in one country than in another. `1.255` is a unit price. */
const AMBIGUOUS = /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

/** Each captures the whole part, then the decimals. */
const NUMBER_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];

/** Reads `4.50`, `$4.50`, `4,50 €` and `1,250.00` alike. */
export function parsePrice(typed: string): ParsedPrice {
  const refuse = (message: string): ParsedPrice => ({ ok: false, message });
  const unreadable = refuse('Enter a price such as 4.50.');
  if (typed.trim().length > LONGEST_TEXT) return unreadable;
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]+/g, ' ')
    .trim();
  if (text === '') return { ok: true, price: null };
  if (/^\D*[-−–(].*\d|\d-$/.test(text)) return refuse('A price can’t be negative.');

  const digits = text.replace(AROUND_NUMBER, '');
  if (AMBIGUOUS.test(digits)) {
    const [large, small] = [digits.replace(/[.,]/, ''), priceText(Number(digits.replace(',', '.')))];
    return refuse(`That could be read two ways. Write ${large} or ${small}.`);
  }
  const [, whole = '', decimals = ''] = NUMBER_FORMS.map((form) => form.exec(digits)).find(Boolean) ?? [];
  if (whole + decimals === '') return unreadable;
  const price = Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  return price > MAX_PRICE ? refuse(`Use a price up to ${MAX_PRICE.toLocaleString('en-US')}.`) : { ok: true, price };
}

/** What a field shows for a stored price. It reads back as exactly that price. */
export function priceText(price: number | null): string {
  if (price === null) return '';
  for (let decimals = Number.isInteger(price) ? 0 : 2; decimals < 30; decimals++) {
    if (Number(price.toFixed(decimals)) === price) return price.toFixed(decimals);
  }
  return price.toFixed(30);
}
