import * as v from 'valibot';

import { messageOf } from '../errors';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import { FORMAT_NAME, FORMAT_VERSION, MAX_FILE_BYTES, MAX_FILE_MB } from './format';
import { parseProject } from './parseProject';
import { withRoutesRechecked } from './recheck';

const FOREIGN = 'It is not a Plumbing Route Planner project file.';

const EnvelopeSchema = v.looseObject({ format: v.literal(FORMAT_NAME) });
const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

interface FileContents {
  /** Under the ids that they have in the file. */
  projects: Project[];
  /** The routes whose paths failed the check, and which now need a solve. */
  rejectedRoutes: Route[];
}

/** Call this before reading the file. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new Error(`It is larger than ${MAX_FILE_MB} MB, the limit for a project file.`);
}

function parseJson(text: string): unknown {
  if (text === '') throw new Error('It is empty.');
  // Decoding leaves this character in place of bytes that it could not read.
  if (text.includes('\ufffd')) throw new Error('It is not a project file, or was not saved as UTF-8 text.');
  try {
    return JSON.parse(text);
  } catch (error) {
    const isOurs = text.includes(`"${FORMAT_NAME}"`);
    throw new Error(isOurs ? `It is damaged or was cut short. ${messageOf(error).replace(/\s+/g, ' ')}.` : FOREIGN);
  }
}

/** Throws, with the cause in plain words, where any part of the file is not as the app writes it. */
export function readProjectFile(text: string): FileContents {
  // Trimming takes a byte-order mark too.
  const file = parseJson(text.trim());
  if (!v.is(EnvelopeSchema, file)) throw new Error(FOREIGN);
  if (!v.is(VersionSchema, file.version))
    throw new Error('It is damaged. Its version is not a whole number from 1 up.');
  if (file.version > FORMAT_VERSION)
    throw new Error('It was saved by a newer version of the app. Update the app to open it.');
  if (!Array.isArray(file.projects) || file.projects.length === 0) throw new Error('It holds no projects.');

  const claimed = file.projects.map(parseProject);
  const projects = claimed.map(withRoutesRechecked);
  const unchanged = new Set(claimed.flatMap(({ routes }) => routes));
  return {
    projects,
    rejectedRoutes: projects.flatMap(({ routes }) => routes.filter((route) => !unchanged.has(route))),
  };
}
