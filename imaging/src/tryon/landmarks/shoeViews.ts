import { memoize } from 'es-toolkit/function';

import { radians, spaced } from '../../maths/numbers';
import { type Box, boxOf, moved, type Point } from '../../maths/points';
import { along } from '../geometry/patch';
import { isBoot, type Last, type Spot, surfaceOf } from '../kinds/lasts';

/** A last as a camera sees it. */
export interface View {
  last: Last;
  /** In radians: from the toe pointing at the camera round to the right, and the camera above the floor. */
  turn: number;
  tilt: number;
  show(spot: Spot): Point;
  /** Evenly spaced points of the outline: x, y and the way that it faces, for each in turn. */
  rim: Float32Array;
  box: Box;
  area: number;
  /** What it costs a fit that people seldom photograph a shoe so. */
  oddness: number;
}

/** An outline faces one of this many ways. */
export const WAYS = 8;
const TURNS = spaced(-170, 170, 18).map(radians);
/** End on, an outline says little of the tilt, so only the steeper are tried. Nobody stands straight over a boot or a heel. */
const TILTS = {
  low: { aside: [18, 38, 58, 80], endOn: [58, 80] },
  tall: { aside: [18, 38, 58], endOn: [38, 58] },
};
const END_ON = Math.cos(radians(20));
/** In centimetres: how far off it is, more for each of a boot's, and where in a shoe and a boot it is aimed. */
const CAMERA = { away: 60, perShaft: 2, shoe: -1.3, boot: -5.2, up: 4.5 };
/** An outline is the furthest spot along each ray from there. */
const RIM = { rays: 32, points: 28 };
/** The costs of a tilt off the usual one, of height from above, of a view from behind and of girth. */
const ODD = { usual: 0.9, tilt: 0.14, tall: 0.003, behind: 0.3, girth: 0.23 };

function wayOf(x: number, y: number, ways: number): number {
  return Math.round(ways * (1 + Math.atan2(y, x) / (2 * Math.PI))) % ways;
}

function viewOf(last: Last, surface: Spot[], turn: number, tilt: number): View {
  const [, rise, shaft, girth] = last;
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const [level, steep] = [Math.cos(tilt), Math.sin(tilt)];
  const away = CAMERA.away + CAMERA.perShaft * shaft;
  const aim = isBoot(last) ? CAMERA.boot : CAMERA.shoe;
  function show(spot: Spot): Point {
    const forward = spot[1] - aim - rise / 4;
    const up = spot[2] - CAMERA.up - rise / 2;
    const near = forward * cos + spot[0] * Math.abs(sin);
    const across = forward * sin - spot[0] * cos * Math.sign(sin);
    const size = away / (away - near * level - up * steep);
    return [size * across, size * (near * steep - up * level)];
  }

  const rays: Point[] = [];
  for (const { 0: x, 1: y } of surface.map(show)) {
    const ray = wayOf(x, y, RIM.rays);
    const { 0: farX, 1: farY } = rays[ray] ?? [0, 0];
    if (x * x + y * y > farX * farX + farY * farY) rays[ray] = [x, y];
  }
  const corners = rays.filter(Boolean);
  const edge = along([...corners, corners[0]!]);
  const points = spaced(1 / RIM.points, 1, RIM.points).map(edge);
  const rim = new Float32Array(3 * RIM.points);
  let area = 0;
  points.forEach(({ 0: x, 1: y }, at) => {
    const step = moved(points[(at + 1) % RIM.points]!, points.at(at - 1)!, -1);
    rim.set([x, y, wayOf(step[1], -step[0], WAYS)], 3 * at);
    area += (x * step[1]) / 2;
  });
  const oddness =
    ODD.tilt * (tilt - ODD.usual) ** 2 +
    ODD.tall * tilt * (shaft + 2 * rise) +
    ODD.behind * Math.max(0, -cos) * level +
    ODD.girth * girth;
  return { last, turn, tilt, show, rim, area, oddness, box: boxOf(points) };
}

/** A last from all round. */
export const viewsOf = memoize((last: Last): View[] => {
  const surface = surfaceOf(last);
  const { aside, endOn } = TILTS[isBoot(last) || last[1] > 0 ? 'tall' : 'low'];
  return TURNS.flatMap(turn =>
    (Math.abs(Math.cos(turn)) > END_ON ? endOn : aside).map(tilt =>
      viewOf(last, surface, turn, radians(tilt)),
    ),
  );
});
