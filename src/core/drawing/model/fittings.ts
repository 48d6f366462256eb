import { add, directionBetween, dot, ORIGIN, pointAlong, scale, type Vec3 } from '../../geometry/vector';
import type { Material } from '../../model/pipe';
import type { PlacedFitting } from '../../takeoff/placedFittings';
import type { Finish, Ring, Solid } from './types';

// Lengths along the pipe are the true ones. Girths, in pipe radii, are only typical: the catalog does not hold them.
const GIRTHS: Record<Material, { socket: number; body: number }> = {
  PVC: { socket: 1.24, body: 1.15 },
  CU_SOLDER: { socket: 1.16, body: 1.04 },
  CU_PRESS: { socket: 1.32, body: 1.06 },
  CU_COMP: { socket: 1.6, body: 1.15 },
};
const NUT_GIRTH = 1.85;
const BEND_SHARES = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];

export interface FittingStyle {
  readonly material: Material;
  readonly radius: number;
  readonly socketDepthIn: number;
  /** Sockets are large enough on screen to be told from the body. */
  readonly isFine: boolean;
}

type Placing = Pick<PlacedFitting, 'kind' | 'point' | 'direction' | 'reachIn'>;

export function cylinder(finish: Finish, point: Vec3, axis: Vec3, stops: readonly number[], radius: number): Solid {
  return { finish, rings: stops.map((along) => ({ center: pointAlong(point, axis, along), axis, radius })) };
}

function finishOf(material: Material): Finish {
  return material === 'CU_COMP' ? 'brass' : material;
}

/** The unit vector square to `axis` that lies nearest to `wanted`. */
function squareTo(axis: Vec3, wanted: Vec3): Vec3 {
  return directionBetween(ORIGIN, pointAlong(wanted, axis, -dot(wanted, axis)));
}

/** The arc that leaves the run `reachIn` before the corner and joins it again as far after. */
function bendRings({ point, direction }: Placing, onward: Vec3, reachIn: number, radius: number): Ring[] {
  const turn = Math.acos(dot(direction, onward));
  const sweep = reachIn / Math.tan(turn / 2);
  const inward = squareTo(direction, onward);
  return BEND_SHARES.map((share) => {
    const [sin, cos] = [Math.sin(share * turn), Math.cos(share * turn)];
    const center = pointAlong(pointAlong(point, direction, sweep * sin - reachIn), inward, sweep * (1 - cos));
    return { center, axis: add(scale(direction, cos), scale(inward, sin)), radius };
  });
}

export function elbowSolids(elbow: Placing, onward: Vec3, style: FittingStyle): Solid[] {
  const { point, direction, reachIn } = elbow;
  const finish = finishOf(style.material);
  const { socket, body } = GIRTHS[style.material];
  if (!style.isFine) {
    const rings = bendRings(elbow, onward, reachIn, socket * style.radius);
    return [{ finish, rings: rings.filter((_, index) => index % 3 === 0) }];
  }
  const bendIn = reachIn - style.socketDepthIn;
  return [
    cylinder(finish, point, direction, [-reachIn, -bendIn], socket * style.radius),
    { finish, rings: bendRings(elbow, onward, bendIn, body * style.radius) },
    cylinder(finish, point, onward, [bendIn, reachIn], socket * style.radius),
  ];
}

/** A coupling, adapter, union or valve. */
export function straightSolids({ kind, point, direction, reachIn }: Placing, style: FittingStyle): Solid[] {
  const { material, radius } = style;
  const finish = kind === 'COUPLING' || material === 'PVC' ? finishOf(material) : 'brass';
  const { socket } = GIRTHS[material];
  const part = (girth: number, ...stops: number[]): Solid => cylinder(finish, point, direction, stops, girth * radius);
  if (kind === 'COUPLING') return [part(socket, -reachIn, reachIn)];

  const halfIn = Math.min(reachIn * 0.55, radius * (kind === 'VALVE' ? 1.6 : kind === 'UNION' ? 0.8 : 0.4));
  const nut = part(NUT_GIRTH, -halfIn, halfIn);
  const ball = [part(socket, -halfIn), part(NUT_GIRTH, -halfIn / 2, halfIn / 2), part(socket, halfIn)];
  const middle = kind === 'VALVE' ? { finish, rings: ball.flatMap(({ rings }) => rings) } : nut;
  return [part(socket, -reachIn, -halfIn), middle, part(socket, halfIn, reachIn)];
}

/** A valve's stem and its lever, which lies along the pipe as when open. */
export function leverSolids({ point, direction }: Placing, { radius }: FittingStyle): Solid[] {
  const out = squareTo(direction, Math.abs(direction[2]) > 0.9 ? [1, 0, 0] : [0, 0, 1]);
  return [
    cylinder('existing', point, out, [NUT_GIRTH * radius, 2.7 * radius], 0.35 * radius),
    cylinder('handle', pointAlong(point, out, 3.1 * radius), direction, [-0.8 * radius, 5 * radius], 0.45 * radius),
  ];
}
