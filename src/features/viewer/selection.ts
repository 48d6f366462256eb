import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Route } from '@/core/model/route';

/** The segment that the 3D View and Review both highlight, counted from zero. A new solve starts with none. */
export function useSelectedSegment(route: Route): [number | null, (index: number | null) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['selectedSegment', route.id, route.solution?.solvedAt];
  const { data = null } = useQuery<number | null>({ queryKey, queryFn: skipToken });
  return [data, (index) => void queryClient.setQueryData(queryKey, index)];
}
