import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Route } from '@/core/model/route';

/** The segment that the 3D View and Review both highlight, counted from zero. A new solve starts with none. */
export function useSelectedSegment(route: Route): [number | null, (index: number | null) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['selectedSegment', route.id, route.solution?.solvedAt];
  const { data = null } = useQuery<number | null>({
    queryKey,
    queryFn: skipToken,
    subscribed: useIsFocused(),
    gcTime: Infinity,
  });
  return [data, (index) => void queryClient.setQueryData(queryKey, index)];
}

/** The next or the previous of `count` segments, going round. */
export function steppedSegment(index: number | null, by: 1 | -1, count: number): number {
  return ((index ?? (by > 0 ? -1 : 0)) + by + count) % count;
}
