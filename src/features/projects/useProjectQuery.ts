import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Project } from '@/core/model/project';
import { useStore } from '@/features/shell/services';

import { projectKey } from './queryKeys';

/** Its data is null where there is no such project. */
export function useProjectQuery(projectId: string): UseQueryResult<Project | null> {
  const store = useStore();
  return useQuery({
    queryKey: projectKey(projectId),
    queryFn: () => store.loadProject(projectId),
    // Screens further down the stack catch up when they are uncovered, not after every edit.
    subscribed: useIsFocused(),
  });
}
