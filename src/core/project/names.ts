import { MAX_NAME_LENGTH } from '../model/limits';

/** `Route 3`: the stem with the first number, from `from`, that makes a name not yet in use. */
export function numberedName(stem: string, inUse: readonly { name: string }[], from: number = 1): string {
  const taken = new Set(inUse.map(({ name }) => name));
  for (let number = from; ; number++) {
    const suffix = ` ${number}`;
    // Cutting a long name short must not leave half of an emoji behind.
    const name = stem.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\ud800-\udbff]$/, '') + suffix;
    if (!taken.has(name)) return name;
  }
}

/** The name itself where it is free, otherwise the next in its series: `Hot 2` after `Hot`, `Route 2` after `Route 1`. */
export function freeName(name: string, inUse: readonly { name: string }[]): string {
  if (!inUse.some((other) => other.name === name)) return name;
  const [, stem = name, number = '1'] = /^(.+) (\d)$/.exec(name) ?? [];
  return numberedName(stem, inUse, Number(number) + 1);
}
