import { useState, type ReactNode } from 'react';

import type { Vec3 } from '@/core/geometry/vector';
import { POINT_SOURCES, type MeasuredPoint, type PointSource } from '@/core/model/primitives';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';

import { ManualSheet } from './ManualSheet';
import { METHOD_LABELS, type MeasureRequest } from './request';

interface Props extends Pick<MeasureRequest, 'project' | 'subject' | 'point'> {
  methods?: readonly PointSource[];
  check?: MeasureRequest['check'];
  /** Where it gives null or false, the sheet stays open with what was entered. */
  onMeasured: (measured: MeasuredPoint) => unknown;
}

/** The ways to measure a point, and their sheets. */
export function MeasureButtons({ methods = POINT_SOURCES, check, onMeasured, ...about }: Props): ReactNode {
  const [method, setMethod] = useState<PointSource | null>(null);
  const onClose = (): void => setMethod(null);

  async function onSave(point: Vec3): Promise<void> {
    const outcome = method && (await onMeasured({ point, source: method }));
    if (outcome !== null && outcome !== false) onClose();
  }

  const request: MeasureRequest = { ...about, check: (point) => check?.(point) ?? null, onSave, onClose };
  return (
    <>
      <Row wrap gap="xs">
        {methods.map((option) => (
          <Button key={option} grow label={METHOD_LABELS[option]} onPress={() => setMethod(option)} />
        ))}
      </Row>
      {method === 'MANUAL' && <ManualSheet {...request} />}
    </>
  );
}
