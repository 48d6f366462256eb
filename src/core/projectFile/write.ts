import type { Project } from '../model/project';
import { FORMAT_NAME, FORMAT_VERSION, MAX_FILE_BYTES, MAX_FILE_MB } from './format';
import { parseProject } from './parseProject';

/** Plain ASCII survives an editor's choice of code page, and its length is its size in bytes. */
function asciiOnly(json: string): string {
  return json.replace(/[\u007f-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** Throws rather than make a file that could not be opened. */
export function writeProjectFile(projects: readonly Project[]): string {
  if (projects.length === 0) throw new Error('There are no projects to save.');
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, projects: projects.map(parseProject) };
  const text = `${asciiOnly(JSON.stringify(file))}\n`;
  if (text.length > MAX_FILE_BYTES)
    throw new Error(`The file would be over the limit of ${MAX_FILE_MB} MB. Save the projects one at a time.`);
  return text;
}
