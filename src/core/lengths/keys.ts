export type LengthKey =
  { type: 'digit' | 'fraction' | 'unit'; text: string } | { type: 'point' | 'minus' | 'backspace' | 'clear' };

/** Nothing yet, or whole feet: the place where a number may begin. */
const LEAD = /^-?(\d+' ?)?/;

/**
 * The text after a key is pressed, or null where the key has no place. A fraction goes in and comes out whole, with its
 * own hyphen, so that no run of keys turns 3 and 1/2 into `31/2`.
 */
export function afterKey(text: string, key: LengthKey): string | null {
  const number = text.replace(LEAD, '');
  const lead = text.slice(0, text.length - number.length).replace(/'$/, "' ");
  switch (key.type) {
    case 'digit':
      return /^\d*\.?\d*$/.test(number) ? lead + number + key.text : null;
    case 'point':
      return /^\d*$/.test(number) ? `${lead}${number || 0}.` : null;
    case 'fraction': {
      const whole = number.replace(/([ -]?\d+\/\d+)?"?$/, '');
      return /^\d*$/.test(whole) ? `${lead}${whole && `${whole}-`}${key.text}"` : null;
    }
    case 'unit': {
      if (number.endsWith(key.text)) return text;
      const mayFollowLead = key.text === '"' || !lead.includes("'");
      return mayFollowLead && /^\d+\.?\d*$/.test(number) ? text + key.text : null;
    }
    case 'minus':
      return text.startsWith('-') ? text.slice(1) : `-${text}`;
    case 'backspace':
      return /\d\/\d+"?$/.test(text)
        ? text.replace(/(?:(\d)[ -]| )?\d+\/\d+"?$/, '$1')
        : text.replace(/ ?([a-z]+|.)$/i, '');
    case 'clear':
      return '';
  }
}
