import { readFileSync } from 'node:fs';

import { readProjectFile } from '@/core/projectFile/read';

/** A file as the first release wrote it, with every feature in use. It is never edited: every release must open it. */
export const FORMAT_1 = readFileSync('src/core/projectFile/fixtures/format-1.json', 'utf8');

/** Its routes, in order: solved, converted, solved on the user's own dimensions, stale, failed and draft. */
export const formatOneProject = () => readProjectFile(FORMAT_1).projects[0];
