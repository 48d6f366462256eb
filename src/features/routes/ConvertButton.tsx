import type { ReactNode } from 'react';

import type { RouteProps } from '@/features/projects/withProject';
import { Button } from '@/ui/Button';

import { useConversion } from './useConversion';

export function ConvertButton(props: RouteProps): ReactNode {
  const conversion = useConversion(props);
  return conversion && <Button {...conversion} />;
}
