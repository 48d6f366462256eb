export const FORMAT_NAME = 'plumbing-route-planner';

/** Raise this with any change to the model that an earlier release would misread, and keep reading the old ones. */
export const FORMAT_VERSION = 1;

export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1_000_000;
