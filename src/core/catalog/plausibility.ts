import { formatLength } from '../lengths/format';
import type { PipeDimensions } from '../model/pipe';
import type { LengthUnit } from '../model/settings';

// Makers' sheets give an elbow's allowance (center to the bottom of the socket) as often as its takeoff (center to face).
// One entered for the other puts every cut out by a socket depth for each elbow.

/** How far out a figure read off a tape may be. */
const TAPE_ERROR_IN = 1 / 8;

/** An allowance that is this share of a socket away from the catalog's looks more like a mix-up than another maker. */
const SUSPECT_SOCKET_SHARE = 0.6;

export const ELBOW_ANGLES = [90, 45] as const;
type Angle = (typeof ELBOW_ANGLES)[number];

/** What one elbow takes off a cut. Null where the material has no such elbow. */
function allowanceOf(dimensions: PipeDimensions, angle: Angle): number | null {
  const takeoffIn = dimensions[`takeoff${angle}In`];
  return takeoffIn === null ? null : takeoffIn - dimensions.socketDepthIn;
}

/** Why no elbow can have this takeoff, or null where one can. */
export function impossibleTakeoff(dimensions: PipeDimensions, angle: Angle, unit: LengthUnit): string | null {
  const { outsideDiaIn, socketDepthIn } = dimensions;
  const allowanceIn = allowanceOf(dimensions, angle);
  // Any closer to the center, and the two pipes' inner edges would have to pass through each other.
  const touchingIn = (outsideDiaIn / 2) * Math.tan((angle * Math.PI) / 360);
  if (allowanceIn === null || allowanceIn > Math.max(0, touchingIn - TAPE_ERROR_IN)) return null;
  const mended = formatLength(allowanceIn + 2 * socketDepthIn, unit, 'fine');
  return `Too short to reach the face: the two pipes would collide inside. If this runs only to the bottom of the socket, add the socket depth and enter ${mended}.`;
}

/** What is possible but unlikely in these dimensions, for the user to look at again. */
export function doubtsAbout(dimensions: PipeDimensions, usual: PipeDimensions, unit: LengthUnit): string[] {
  const fine = (inches: number): string => formatLength(inches, unit, 'fine');
  const doubts = ELBOW_ANGLES.flatMap((angle) => {
    const [own, expected] = [allowanceOf(dimensions, angle), allowanceOf(usual, angle)];
    if (own === null || expected === null) return [];
    if (Math.abs(own - expected) < SUSPECT_SOCKET_SHARE * usual.socketDepthIn) return [];
    return `Your ${angle}° elbow takes ${fine(own)} off a cut, where ${fine(expected)} is usual. Check that its figure runs from the center to the face.`;
  });
  if (dimensions.couplingGapIn >= 2 * dimensions.socketDepthIn)
    doubts.push(
      `A gap of ${fine(dimensions.couplingGapIn)} looks like the coupling’s whole length. Take off both sockets.`,
    );
  return doubts;
}
