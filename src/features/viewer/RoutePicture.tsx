import type { ReactNode } from 'react';

import type { RouteProps } from '@/features/projects/withProject';

import { SitePreview } from './SitePreview';

/** A still picture of a route in its site, which fills its box. */
export function RoutePicture({ project, route }: RouteProps): ReactNode {
  return <SitePreview project={{ ...project, routes: [route] }} />;
}
