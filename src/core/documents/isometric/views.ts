import { sumOf } from '../../collections';
import { fitCamera, projectDirection, projectionOf, type Projection, type ViewAngle } from '../../drawing/projection';
import { segmentsWithin } from '../../geometry/segment';
import { distance, dot, isSamePoint } from '../../geometry/vector';
import { headingOnPaper, leastBy, lineOnPaper, PAPER_WIDTH } from './paper';
import type { Span } from './spans';

const PAPER_HEIGHTS = [420, 560, 700];
const MARGIN = 56;
const LARGEST_SCALE = 84;
/** A tag and the fittings on both sides of it need this much. */
const SHORTEST_LINK = 48;
const PIPE_GAP = 22;

const ISOMETRIC_PITCH = Math.atan(Math.SQRT1_2);

// In order of preference. A true isometric shows some 45s end on or in line with their neighbors, so others follow.
const ANGLES: ViewAngle[] = [45, -45, 30, 60, -30, -60, 135, -135, 120, 150, -120, -150].map((degrees) => ({
  yaw: (degrees * Math.PI) / 180,
  pitch: degrees % 45 === 0 ? ISOMETRIC_PITCH : 0.75 * ISOMETRIC_PITCH,
}));

export interface View {
  spans: readonly Span[];
  projection: Projection;
}

function viewFrom(angle: ViewAngle, spans: readonly Span[], height: number): View {
  const paper = { width: PAPER_WIDTH, height };
  const camera = fitCamera([spans[0].from, ...spans.map(({ to }) => to)], angle, paper, MARGIN);
  return { spans, projection: projectionOf({ ...camera, scale: Math.min(camera.scale, LARGEST_SCALE) }, paper) };
}

/** What a reader could get wrong: links too short to tag, and pipes that seem to meet. */
function flawCount({ spans, projection }: View): number {
  const lines = spans.flatMap(({ links }) => links.map((link) => lineOnPaper(projection, link)));
  return sumOf([...lines.entries()], ([index, line]) => {
    const met = lines.slice(index + 2).filter((other) => segmentsWithin(line, other, PIPE_GAP));
    return met.length + Number(distance(...line) < SHORTEST_LINK);
  });
}

/** Elbows that look straight, and pipe seen nearly end on. */
function distortionCount({ spans, projection }: View): number {
  return spans.filter(({ direction }, index) => {
    if (Math.abs(projectDirection(projection, direction)[2]) > 0.85) return true;
    const before = spans[index - 1]?.direction ?? direction;
    const seenCosine = dot(headingOnPaper(projection, before), headingOnPaper(projection, direction));
    return !isSamePoint(before, direction) && Math.abs(seenCosine) > 0.95;
  }).length;
}

/** Sloping or level pipe that looks plumb. */
function falseRiserCount({ spans, projection }: View): number {
  return spans.filter(
    ({ direction }) => Math.abs(direction[2]) < 0.99 && Math.abs(projectDirection(projection, direction)[0]) < 0.1,
  ).length;
}

/** The clearest view of the run, or of each part of it where the whole would be crowded. */
export function viewsOf(spans: readonly Span[]): View[] {
  for (const height of PAPER_HEIGHTS) {
    const views = ANGLES.map((angle) => viewFrom(angle, spans, height));
    const best = leastBy(views, (view) => 4 * flawCount(view) + distortionCount(view) + falseRiserCount(view));
    if (spans.length === 1 || flawCount(best) === 0) return [best];
  }
  const half = Math.ceil(spans.length / 2);
  return [...viewsOf(spans.slice(0, half)), ...viewsOf(spans.slice(half))];
}
