import * as v from 'valibot';

import { countLabel } from '../model/labels';
import { MAX_OBSTACLES, MAX_ROUTES } from '../model/limits';
import { NameSchema } from '../model/primitives';
import { ProjectSchema, type Project } from '../model/project';
import { projectFault } from './faults';

const MAX_CAUSE_LENGTH = 200;

const NamedSchema = v.object({ name: NameSchema });

/** Comes before the schema, which would check every item before it counted them. */
function checkLimits(name: string, { routes, obstacles }: Record<string, unknown>): void {
  const check = (items: unknown, limit: number, noun: string): void => {
    if (Array.isArray(items) && items.length > limit)
      throw new Error(
        `${name} has ${countLabel(items.length, noun)}. A project holds at most ${countLabel(limit, noun)}.`,
      );
  };
  check(routes, MAX_ROUTES, 'route');
  check(obstacles, MAX_OBSTACLES, 'obstacle');
}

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
  const name = v.is(NamedSchema, value) ? `“${value.name.trim()}”` : 'A project';
  checkLimits(name, Object(value));
  const result = v.safeParse(ProjectSchema, value, { abortEarly: true });
  const fault = result.success ? projectFault(result.output) : causeOf(result.issues[0]);
  if (result.success && !fault) return inUtc(result.output);
  throw new Error(`${name} is damaged. ${fault}`);
}
