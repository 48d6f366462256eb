import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { isAtView } from '@/core/drawing/camera';
import type { Rect } from '@/core/drawing/frame/plane';
import { siteModelOf } from '@/core/drawing/model/siteModel';
import type { Subject, Target } from '@/core/drawing/model/types';
import { QUICK_VIEWS, type Viewport } from '@/core/drawing/projection';
import type { Project } from '@/core/model/project';
import { SPACE, themedStyles } from '@/ui/theme';

import { Stage } from './canvas/Stage';
import { useCamera } from './canvas/useCamera';
import { useStable } from './canvas/useStable';
import { useViewport } from './canvas/useViewport';
import { Legend } from './Legend';
import { steppedSegment } from './selection';
import { VIEW_NAMES, ViewBar } from './ViewBar';

export interface ViewerProps extends Subject {
  project: Project;
  selectedSegment?: number | null;
  onSelectSegment?: (index: number | null) => void;
  /** Makes routes and obstacles open on a tap. */
  onOpen?: (target: Target) => void;
}

interface Props extends ViewerProps {
  /** A small picture in a scrolling page: it has no controls, and turns only sideways. */
  isInPage?: boolean;
  /** Stands in the top left corner. */
  badge?: ReactNode;
  /** Stands at the bottom. The subject is framed above it. */
  callout?: ReactNode;
}

/** The site in 3D. It fills its box. */
export function Viewer(props: Props): ReactNode {
  const { project, routeId, obstacleId, marker, selectedSegment = null, onSelectSegment, onOpen } = props;
  const { isInPage = false, badge, callout } = props;
  const styles = useStyles();
  const [wantsShells, setShells] = useState(routeId !== undefined);
  const [hasLabels, setLabels] = useState(true);
  const [viewport, measure] = useViewport();
  const [badgeSize, measureBadge] = useViewport();
  const [legendSize, measureLegend] = useViewport();
  const [calloutSize, measureCallout] = useViewport();

  const subject = useStable({ routeId, obstacleId, marker });
  const model = useMemo(() => siteModelOf(project, subject), [project, subject]);
  const isCovered = callout && viewport && calloutSize && calloutSize.width > viewport.width / 2;
  const camera = useCamera(model, viewport, isCovered ? calloutSize.height : 0);
  const { resting, controls } = camera;
  const view = VIEW_NAMES.find((name) => resting && isAtView(resting, name));
  const fit = (): void => scheduleOnUI(controls.fit, null, true);

  const segmentCount = (model.subjectLine?.corners.length ?? 1) - 1;
  const select = segmentCount > 0 ? onSelectSegment : undefined;
  const step = (by: 1 | -1): (() => void) | undefined =>
    select && (() => select(steppedSegment(selectedSegment, by, segmentCount)));
  const keys = `Arrows turn, Shift + arrows pan, + and − zoom, F fits${select ? ', N and P step through the segments' : ''}.`;
  const lengthsNote = `c-c is center to center.${select ? ' Tap a pipe for its cut.' : ''}`;
  const name = project.routes.find(({ id }) => id === routeId)?.name ?? 'the site';

  function tap(target: Target | null): void {
    select?.(target && 'routeId' in target && target.routeId === routeId ? (target.segmentIndex ?? null) : null);
    if (target) onOpen?.(target);
  }

  return (
    <View style={styles.viewer}>
      <View onLayout={measure} style={styles.canvas}>
        {viewport && resting && (
          <>
            <Stage
              {...{ ...camera, resting, project, subject, model, viewport, selectedSegment, hasLabels, isInPage }}
              hasShells={wantsShells && !isInPage}
              overlays={[atTop(badgeSize), atBottom(callout ? calloutSize : legendSize, viewport)]}
              description={`${view ?? 'Turned'} view of ${name}.`}
              keys={keys}
              shortcuts={{ f: fit, n: step(1), p: step(-1), escape: select && (() => select(null)) }}
              onTap={tap}
            />
            <View onLayout={measureLegend} style={styles.legend}>
              <Legend
                projection={camera.projection}
                note={segmentCount > 0 && hasLabels && !isInPage ? lengthsNote : null}
              />
            </View>
          </>
        )}
        <View onLayout={measureBadge} style={styles.badge}>
          {badge}
        </View>
        <View aria-live="polite" onLayout={measureCallout} style={styles.callout}>
          {callout}
        </View>
      </View>
      {!isInPage && (
        <ViewBar
          view={view}
          onView={(chosen) => scheduleOnUI(controls.fit, QUICK_VIEWS[chosen], true)}
          onFit={fit}
          switches={[
            ...(model.shellIn > 0 ? [{ label: 'Shells', isOn: wantsShells, onChange: setShells }] : []),
            { label: 'Labels', isOn: hasLabels, onChange: setLabels },
          ]}
        />
      )}
    </View>
  );
}

function atTop(size: Viewport | null): Rect {
  return { left: 0, top: 0, right: size?.width ?? 0, bottom: size?.height ?? 0 };
}

function atBottom(size: Viewport | null, { height }: Viewport): Rect {
  return { ...atTop(size), top: height - (size?.height ?? 0), bottom: height };
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1 },
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  badge: { position: 'absolute', left: 0, top: 0, maxWidth: '70%', padding: SPACE.sm, pointerEvents: 'none' },
  legend: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderTopRightRadius: SPACE.xs,
    backgroundColor: `${colors.canvas}D9`,
    pointerEvents: 'none',
  },
  callout: { position: 'absolute', left: 0, bottom: 0, width: '100%', maxWidth: 420, maxHeight: '66%' },
}));
