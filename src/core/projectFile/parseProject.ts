import * as v from 'valibot';

import { NameSchema } from '../model/primitives';
import { ProjectSchema, type Project } from '../model/project';
import { projectFault } from './faults';

const MAX_CAUSE_LENGTH = 200;

const NamedSchema = v.object({ name: NameSchema });

function causeOf(issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue) ?? 'projects';
  if (issue.input === undefined) return `The field ${field} is missing.`;
  // The library's message quotes the value, which may be megabytes long.
  return `The field ${field} is wrong. ${issue.message.slice(0, MAX_CAUSE_LENGTH).replace(/\.?$/, '.')}`;
}

/** The list sorts these as text, and some JSON tools rewrite them in local time. */
function inUtc(project: Project): Project {
  const [createdAt, updatedAt] = [project.createdAt, project.updatedAt].map((text) => new Date(text).toISOString());
  return { ...project, createdAt, updatedAt };
}

/** Throws, naming the project and the cause, unless the app could have made this project. */
export function parseProject(value: unknown): Project {
  const result = v.safeParse(ProjectSchema, value, { abortEarly: true });
  const fault = result.success ? projectFault(result.output) : causeOf(result.issues[0]);
  if (result.success && !fault) return inUtc(result.output);
  throw new Error(`${v.is(NamedSchema, value) ? `“${value.name.trim()}”` : 'A project'} is damaged. ${fault}`);
}
