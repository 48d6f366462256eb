// At three bytes a character, this and the longest ending stay within a file name's 255 bytes.
const MAX_NAMES_LENGTH = 72;

// What file systems and file URIs refuse or read as syntax, control characters, and marks that reverse the text.
const UNSAFE = /[<>:"/\\|?*#%[\]{}^`\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const HALF_CHARACTERS = /[\ud800-\udfff]/gu;

/** `Smith - Hot - cut sheet`: a file's name, less its extension. Ending in `kind` keeps it from being a reserved one. */
export function fileStem(names: readonly string[], kind: string): string {
  const lead = names
    .map((name) => name.replace(/(\d)\/(?=\d)/g, '$1_').replace(UNSAFE, ' '))
    .join(' - ')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_NAMES_LENGTH)
    .replace(HALF_CHARACTERS, '')
    .replace(/^[ .~-]+|[ -]+$/g, '');
  return lead ? `${lead} - ${kind}` : kind;
}
