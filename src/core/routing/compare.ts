import { ELBOW_MODE_LABELS } from '../model/labels';
import type { RouteSettings } from '../model/route';
import type { Scene, SolveResult } from './scene';
import { solve } from './solve';
import { asPart, type Clock, type Task } from './task';

export interface CompareOption {
  readonly key: '90' | '90_45' | 'rolling' | 'fewest';
  readonly label: string;
  readonly settings: Pick<RouteSettings, 'elbowMode' | 'rollingOffsets' | 'fewestElbows'>;
}

export interface CompareResult {
  /** Apply these settings, not those in `COMPARE_OPTIONS`: they differ for a pipe with no 45. */
  readonly option: CompareOption;
  readonly result: SolveResult;
}

const ONLY_90: CompareOption = {
  key: '90',
  label: ELBOW_MODE_LABELS['90'],
  settings: { elbowMode: '90', rollingOffsets: false, fewestElbows: false },
};

const FEWEST: CompareOption = {
  key: 'fewest',
  label: 'Fewest elbows',
  settings: { elbowMode: '90_45', rollingOffsets: true, fewestElbows: true },
};

export const COMPARE_OPTIONS: readonly CompareOption[] = [
  ONLY_90,
  {
    key: '90_45',
    label: ELBOW_MODE_LABELS['90_45'],
    settings: { elbowMode: '90_45', rollingOffsets: false, fewestElbows: false },
  },
  {
    key: 'rolling',
    label: 'Rolling offsets',
    settings: { elbowMode: '90_45', rollingOffsets: true, fewestElbows: false },
  },
  FEWEST,
];

const WITHOUT_45S = [ONLY_90, { ...FEWEST, settings: { ...ONLY_90.settings, fewestElbows: true } }];

/** Solves the scene under each option that its pipe allows, and reports each result as it comes. */
export function* compareOptions(
  scene: Scene,
  { clock, onResult }: { clock: Clock; onResult?: (result: CompareResult) => void },
): Task<CompareResult[]> {
  const options = scene.pipe.takeoff45In === null ? WITHOUT_45S : COMPARE_OPTIONS;
  const results: CompareResult[] = [];
  for (const [index, option] of options.entries()) {
    const done = (index + 1) / options.length;
    const result = yield* asPart(solve({ ...scene, ...option.settings }, { clock }), index / options.length, done);
    results.push({ option, result });
    onResult?.({ option, result });
    yield done;
  }
  return results;
}
