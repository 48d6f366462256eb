import { useState, type ReactNode } from 'react';

import { AXIS_NAMES, type Vec3 } from '@/core/geometry/vector';
import { MAX_COORDINATE_IN } from '@/core/model/limits';
import { POINT_SOURCES, type MeasuredPoint, type PointSource } from '@/core/model/primitives';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';

import { ArAssistSheet } from './ar/ArAssistSheet';
import { ManualSheet } from './ManualSheet';
import { METHOD_LABELS, type MeasureRequest } from './request';
import { TapeWizardSheet } from './tape/TapeWizardSheet';

interface Props extends Pick<MeasureRequest, 'project' | 'subject' | 'point'> {
  methods?: readonly PointSource[];
  check?: MeasureRequest['check'];
  /** Where it gives null or false, the sheet stays open with what was entered. */
  onMeasured: (measured: MeasuredPoint) => unknown;
}

/** The ways to measure a point, and their sheets. */
export function MeasureButtons({ methods = POINT_SOURCES, check, onMeasured, ...about }: Props): ReactNode {
  const { format } = useLengths();
  const [method, setMethod] = useState<PointSource | null>(null);
  const onClose = (): void => setMethod(null);

  async function onSave(point: Vec3): Promise<void> {
    const outcome = method && (await onMeasured({ point, source: method }));
    if (outcome !== null && outcome !== false) onClose();
  }

  function refusalOf(point: Vec3): string | null {
    const farAxis = AXIS_NAMES.find((_, axis) => Math.abs(point[axis]) > MAX_COORDINATE_IN);
    if (farAxis)
      return `${farAxis} must be within ${format(MAX_COORDINATE_IN)} of the origin. Go back and check the distances.`;
    return check?.(point) ?? null;
  }

  const request: MeasureRequest = { ...about, check: refusalOf, onSave, onClose };
  return (
    <>
      <Row wrap gap="xs">
        {methods.map((option) => (
          <Button key={option} grow label={METHOD_LABELS[option]} onPress={() => setMethod(option)} />
        ))}
      </Row>
      {method === 'MANUAL' && <ManualSheet {...request} />}
      {method === 'TAPE' && <TapeWizardSheet {...request} />}
      {method === 'AR' && <ArAssistSheet {...request} onSwitch={setMethod} />}
    </>
  );
}
