import type { ReactNode } from 'react';

import type { Vec3 } from '@/core/geometry/vector';
import { PointReadout } from '@/ui/length/PointReadout';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';

import { PointPreview } from './PointPreview';
import type { MeasureRequest } from './request';
import type { Step } from './StepSheet';

/** The last step of the wizard and of AR Assist: the point, shown before it is saved. */
export function resultStep(request: MeasureRequest, point: Vec3, above: ReactNode, below?: ReactNode): Step {
  const refusal = request.check(point);
  return {
    picture: <PointPreview project={request.project} label={request.subject} point={point} />,
    pictureHeight: 220,
    content: (
      <>
        {above}
        <Panel role="group" aria-label="Result">
          <PointReadout point={point} />
        </Panel>
        {refusal !== null && <Notice mood="danger" message={refusal} />}
        {below}
      </>
    ),
    next: refusal === null ? { label: 'Save', onPress: () => request.onSave(point) } : undefined,
  };
}
