import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { drawFrame } from '@/core/drawing/frame/frame';
import { siteModelOf } from '@/core/drawing/model/siteModel';
import { fitCamera, projectionOf, QUICK_VIEWS } from '@/core/drawing/projection';
import { plumbingOf } from '@/core/drawing/scenery';
import type { RouteProps } from '@/features/projects/withProject';
import { useDrawingColors } from '@/ui/drawingColors';
import { useLengths } from '@/ui/length/useLengths';
import { useColors } from '@/ui/theme';

import { layersOf } from './canvas/layers';
import { Paper } from './canvas/Paper';
import { useViewport } from './canvas/useViewport';

const MARGIN_PX = 20;
/** In a picture this small, these would hide the route. */
const LEFT_OUT = /^(compass|axis|origin|arrows)/;

/** A still picture of a route among what it must keep clear of. It fills its box. */
export function RoutePicture({ project, route }: RouteProps): ReactNode {
  const colors = useColors();
  const inks = useDrawingColors();
  const { unit } = useLengths();
  const [viewport, measure] = useViewport();

  const picture = useMemo(() => {
    if (!viewport) return null;
    const converted = project.routes.filter(({ id, status }) => status === 'CONVERTED' && id !== route.id);
    const model = siteModelOf({ ...project, routes: [...converted, route] }, { routeId: route.id });
    const scenery = {
      model,
      ...plumbingOf(project, model, [route], route.id),
      selectedSegment: null,
      hasShells: false,
      unit,
    };
    const projection = projectionOf(
      fitCamera(model.subjectLine?.corners ?? model.framed, QUICK_VIEWS.Corner, viewport, MARGIN_PX),
      viewport,
    );
    const { sheet, slotsNeeded } = drawFrame(scenery, Infinity, projection);
    const layers = layersOf(scenery, slotsNeeded, inks, colors).filter(
      ([layer]) => sheet[layer] && !LEFT_OUT.test(layer),
    );
    return (
      <Paper viewport={viewport}>
        {layers.map(([layer, paint]) => (
          <Path key={layer} d={sheet[layer]} {...paint} />
        ))}
      </Paper>
    );
  }, [project, route, viewport, unit, inks, colors]);

  return (
    <View onLayout={measure} style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.canvas }}>
      {picture}
    </View>
  );
}
