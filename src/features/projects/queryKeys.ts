export const PROJECT_LIST_KEY = ['projects'];

export function projectKey(projectId: string): string[] {
  return ['project', projectId];
}
