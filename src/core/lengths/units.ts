export const INCHES_PER_FOOT = 12;
export const MM_PER_INCH = 25.4;

/** What a tape or a rule divides an inch into. */
export const DENOMINATORS = [2, 4, 8, 16, 32, 64];
