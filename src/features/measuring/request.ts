import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import type { Vec3 } from '@/core/geometry/vector';
import { MAX_COORDINATE_IN } from '@/core/model/limits';
import type { PointSource } from '@/core/model/primitives';
import type { Project } from '@/core/model/project';

export const METHOD_LABELS: Record<PointSource, string> = { MANUAL: 'Manual', TAPE: 'Tape Wizard', AR: 'AR Assist' };

export const MAX_DISTANCE_IN = 2 * MAX_COORDINATE_IN;

export type FormOf<Schema extends v.GenericSchema<FieldValues, unknown>> = UseFormReturn<
  v.InferInput<Schema>,
  unknown,
  v.InferOutput<Schema>
>;

/** What every way of measuring is given. */
export interface MeasureRequest {
  project: Project;
  /** Names the point: "Start", "Min corner". */
  subject: string;
  /** Its present value. */
  point: Vec3 | null;
  /** Why the point can't be used, or null. */
  check: (point: Vec3) => string | null;
  /** Closes the sheet, unless the save fails. */
  onSave: (point: Vec3) => Promise<void>;
  onClose: () => void;
}
