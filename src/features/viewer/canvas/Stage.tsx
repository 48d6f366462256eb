import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { layOutLabels, type LabelSizes } from '@/core/drawing/frame/labelLayout';
import type { Rect } from '@/core/drawing/frame/plane';
import { labelsOf } from '@/core/drawing/model/labels';
import type { SiteModel, Subject, Target } from '@/core/drawing/model/types';
import type { Pixel } from '@/core/drawing/paths';
import { targetAt } from '@/core/drawing/picking';
import { projectionOf, type Camera, type Viewport } from '@/core/drawing/projection';
import { featuredIds, plumbingOf } from '@/core/drawing/scenery';
import type { Project } from '@/core/model/project';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { SPACE } from '@/ui/theme';

import { LiveDrawing } from './LiveDrawing';
import { LiveLabels } from './LiveLabels';
import type { LiveCamera } from './useCamera';
import { useDeskInput } from './useDeskInput';
import type { DeskInput } from './useDeskInput.types';
import { useGestures } from './useGestures';
import { useStable } from './useStable';

interface Props extends LiveCamera, Pick<DeskInput, 'shortcuts'> {
  project: Project;
  subject: Subject;
  model: SiteModel;
  resting: Camera;
  viewport: Viewport;
  /** Where something stands over the picture. */
  overlays: readonly Rect[];
  description: string;
  /** What the keyboard can do, shown while it has the focus. */
  keys: string;
  selectedSegment: number | null;
  hasShells: boolean;
  hasLabels: boolean;
  isInPage: boolean;
  onTap: (target: Target | null) => void;
}

/** The picture itself, with its labels, and the surface that takes gestures and keys. */
export function Stage(props: Props): ReactNode {
  const {
    project,
    subject,
    model,
    projection,
    resting,
    controls,
    viewport,
    selectedSegment,
    hasShells,
    hasLabels,
    isInPage,
  } = props;
  const { unit } = useLengths();
  const ids = useStable(
    useMemo(
      () => featuredIds(project, model, subject, projectionOf(resting, viewport)),
      [project, model, subject, resting, viewport],
    ),
  );
  const routes = useMemo(() => project.routes.filter(({ id }) => ids.includes(id)), [project, ids]);
  const plumbing = useMemo(
    () => plumbingOf(project, model, routes, subject.routeId),
    [project, model, routes, subject],
  );
  const scenery = useMemo(
    () => ({ model, ...plumbing, selectedSegment, hasShells, unit }),
    [model, plumbing, selectedSegment, hasShells, unit],
  );

  const labels = useMemo(() => {
    const obstacles = project.obstacles.filter(({ id }) => ids.includes(id));
    return hasLabels
      ? labelsOf(model, { ...subject, routes, obstacles, selectedSegment, unit, isBrief: isInPage })
      : [];
  }, [project, ids, hasLabels, model, subject, routes, selectedSegment, unit, isInPage]);
  const overlays = useStable(props.overlays);
  const sizes = useSharedValue<LabelSizes>({});
  const layout = useDerivedValue(() => layOutLabels(labels, sizes.get(), model, overlays, projection.get()));

  const canvas = useRef<View>(null);
  const tap = (pixel: Pixel): void =>
    props.onTap(targetAt(pixel, { model, labels, layout: layout.get() }, projection.get()));
  const gesture = useGestures(controls, isInPage, tap);
  const hasKeyboard = useDeskInput({ controls, canvas: isInPage ? null : canvas, shortcuts: props.shortcuts });

  return (
    <GestureDetector gesture={gesture} touchAction={isInPage ? 'pan-y' : 'none'}>
      <View
        ref={canvas}
        testID="canvas"
        accessible
        collapsable={false}
        role={isInPage ? 'img' : 'application'}
        aria-label={props.description}
        tabIndex={isInPage ? undefined : 0}
        style={[StyleSheet.absoluteFill, styles.stage]}
      >
        <LiveDrawing scenery={scenery} projection={projection} viewport={viewport} layout={layout} />
        <LiveLabels labels={labels} layout={layout} sizes={sizes} />
        <View aria-live="polite" style={styles.hint}>
          {hasKeyboard && <Notice message={props.keys} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { outlineOffset: -2 },
  hint: { position: 'absolute', top: 40, width: '72%', maxWidth: 420, padding: SPACE.sm, pointerEvents: 'none' },
});
