import { useMemo, type ReactNode } from 'react';

import type { Vec3 } from '@/core/geometry/vector';
import type { Project } from '@/core/model/project';
import { SitePreview } from '@/features/viewer/SitePreview';

interface Props {
  project: Project;
  label: string;
  point: Vec3 | null;
}

export function PointPreview({ project, label, point }: Props): ReactNode {
  const [x, y, z] = point ?? [NaN, NaN, NaN];
  // A new marker redraws the site, so there is one only when a coordinate has changed.
  const marker = useMemo(() => (Number.isNaN(x) ? null : { point: [x, y, z] as const, label }), [x, y, z, label]);
  return <SitePreview project={project} marker={marker} />;
}
