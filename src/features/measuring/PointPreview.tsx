import type { ReactNode } from 'react';

import type { Vec3 } from '@/core/geometry/vector';
import type { Project } from '@/core/model/project';
import { SitePreview } from '@/features/viewer/SitePreview';

interface Props {
  project: Project;
  label: string;
  point: Vec3 | null;
}

export function PointPreview({ project, label, point }: Props): ReactNode {
  return <SitePreview project={project} marker={point && { point, label }} />;
}
