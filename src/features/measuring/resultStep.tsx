import type { ReactNode } from 'react';

import type { Vec3 } from '@/core/geometry/vector';
import { sideCrossed } from '@/core/measuring/corners';
import { ROOM_SIDE_LABELS } from '@/core/model/labels';
import { PointReadout } from '@/ui/length/PointReadout';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';

import { PointPreview } from './PointPreview';
import type { MeasureRequest } from './request';
import type { Step } from './StepSheet';

/** The last step of the wizard and of AR Assist: the point, shown before it is saved. */
export function resultStep(request: MeasureRequest, point: Vec3, above: ReactNode, below?: ReactNode): Step {
  const refusal = request.check(point);
  const crossed = sideCrossed(request.project.room, point);
  return {
    picture: <PointPreview project={request.project} label={request.subject} point={point} />,
    content: (
      <>
        {above}
        <Panel role="group" aria-label="Result">
          <PointReadout point={point} />
        </Panel>
        {below}
        {crossed && (
          <Notice
            mood="warning"
            title="Outside the room"
            message={`This point is past the ${ROOM_SIDE_LABELS[crossed].toLowerCase()}. If it shouldn’t be, check the directions.`}
          />
        )}
      </>
    ),
    problem: refusal,
    next: { label: 'Save', onPress: refusal === null ? () => request.onSave(point) : undefined },
  };
}
