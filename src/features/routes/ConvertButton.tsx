import type { ReactNode } from 'react';

import type { RouteProps } from '@/features/projects/withProject';
import { Button } from '@/ui/Button';

import { useConversion } from './useConversion';

export function ConvertButton({ project, route }: RouteProps): ReactNode {
  const conversion = useConversion(project.id, route);
  return conversion && <Button grow {...conversion} />;
}
