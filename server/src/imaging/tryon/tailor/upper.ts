import { lerp } from '../../raster/numbers';
import { type Cloth, cutFrom } from '../cloth/cloth';
import { LEVEL } from '../figure/builds';
import { paired } from '../figure/mannequin';
import { curve, spaced } from '../geometry/numbers';
import { unwrapped } from '../geometry/patch';
import {
  between,
  enclosed,
  mirrored,
  onSide,
  type Outline,
  type Point,
  type Side,
  sided,
  SIDES,
} from '../geometry/points';
import type { Pin } from '../geometry/warp';
import { findBodice } from '../landmarks/bodice';
import { border } from '../landmarks/edges';
import { findNeck } from '../landmarks/neck';
import { onNeckline } from '../landmarks/neckline';
import type { Panel } from '../paint/panel';

import { type Styling, tailorBody } from './body';
import type { UpperCut } from './cuts';
import {
  CLOTH_FINISH,
  covered,
  type Fitting,
  type Piece,
  type Tailored,
} from './fitting';
import { type Sleeves, tailorSleeves } from './sleeves';
import { tailorYoke } from './yoke';

export interface TailoredUpper extends Tailored {
  sleeves: Sleeves | null;
}

const COLUMNS = [0, 0.5, 0.85, 1];

/** A top, a layer or a dress from pressed cloth. */
export function tailorUpper(
  piece: Piece,
  cloth: Cloth,
  cut: UpperCut,
  fitting: Fitting,
  styling: Styling,
): TailoredUpper {
  const { build } = fitting;
  const { mask } = cloth;
  const bodice = findBodice(mask, cut);
  const neck = findNeck(cloth, bodice, cut);
  const body = tailorBody({ mask, bodice, neck }, piece, cut, fitting, styling);
  const padding = 0.35 + 0.45 * styling.over;
  const armpit: Point = [body.width[1](body.armpit), body.armpit];
  const yoke = tailorYoke({ mask, bodice, neck }, build, {
    armpit,
    padding,
    stretch: body.stretch,
  });

  const [neckX, neckY] = yoke.neckline.ends[1];
  const gap = styling.open
    ? curve([
        [neckY, build.neck - 0.2],
        [LEVEL.shoulder, build.neck + 0.9],
        [LEVEL.armpit + 5, build.neck + 0.9],
        [LEVEL.hip, build.neck + 2],
        [LEVEL.ankle, build.neck + 6],
      ])
    : (): number => 0;
  const middle = between(neck.ends[-1], neck.ends[1], 0.5);
  const flatFront = (side: Side, y: number): number => {
    const down = (y - middle[1]) / neck.depth;
    if (styling.open && down < 1)
      return onNeckline(neck, side, Math.max(0, down))[0];
    return middle[0] * Math.max(0, 1 - (y - middle[1]) / mask.box.height);
  };

  const pinsOf = (side: Side): Pin[] => {
    const flatHem = border(
      mask,
      'bottomAt',
      [0, 0],
      [side * bodice.width[side](bodice.hem[side]) * 0.96, 0],
    );
    const rows = spaced(body.armpit, body.hem, body.hem > 100 ? 9 : 5).flatMap(
      y => {
        const down = body.progress(y);
        const level = lerp(bodice.armpit, bodice.hem[side], down);
        return COLUMNS.map((share): Pin => {
          const flatShare = unwrapped(share);
          const flatDip = Math.max(
            -bodice.chest * 0.3,
            flatHem(flatShare)[1] - 0.5 - bodice.hem[side],
          );
          return {
            place: [
              side * lerp(gap(y), body.width[side](y), share),
              y + down * body.dip * (1 - share ** 2),
            ],
            cloth: [
              lerp(
                flatFront(side, level),
                side * (bodice.width[side](level) - 0.5),
                flatShare,
              ),
              level + down * flatDip,
            ],
          };
        });
      },
    );
    const opening = (styling.open ? [0] : [0, 0.6, 1]).map((down): Pin => ({
      place: onNeckline(yoke.neckline, side, down),
      cloth: onNeckline(neck, side, down),
    }));
    const lapel: Pin[] = styling.open
      ? [0.5].map(share => {
          const [y, level] = [
            lerp(neckY, body.armpit, share),
            lerp(middle[1], bodice.armpit, share),
          ];
          return {
            place: [side * gap(y), y],
            cloth: [flatFront(side, level), level],
          };
        })
      : [];
    // A deep neckline would fight the pins in the middle of the armpit row.
    return [
      ...yoke.pins(side),
      ...opening,
      ...lapel,
      ...rows.slice(styling.open ? 0 : 2),
    ];
  };

  const end =
    styling.tucked && styling.waistband !== null
      ? styling.waistband + 2
      : body.hem;
  const half = (side: Side): Outline =>
    [
      ...yoke.edge,
      ...spaced(body.armpit, end, 40).map((y): Point => [
        body.width[side](y),
        y,
      ]),
      ...spaced(1, 0, 12).map((share): Point => [
        lerp(gap(end), body.width[side](end), share),
        end + body.dip * (1 - share ** 2),
      ]),
    ].map(point => onSide(side, point));
  const whole = enclosed(half(1), half(-1));
  const shoulders = mirrored([
    yoke.tip,
    [yoke.tip[0] + 3.5, LEVEL.shoulder + 4],
    [yoke.tip[0] + 5, body.armpit],
  ]);
  const finish = {
    ...CLOTH_FINISH,
    form: bodice.sleeves === 'none' ? [whole] : [whole, shoulders],
    bumps: paired({
      ...build.chest,
      height: build.chest.height / (1 + cut.ease * 0.6),
    }),
  };

  const panels: Panel[] = styling.open
    ? SIDES.map(side => ({
        ...finish,
        ...cutFrom(cloth, pinsOf(side)),
        outlines: [[[0, yoke.edge[0]![1]], ...half(side), [0, end]]],
        holes: [mirrored(spaced(0, LEVEL.floor, 80).map(y => [gap(y), y]))],
      }))
    : [
        {
          ...finish,
          ...cutFrom(cloth, SIDES.flatMap(pinsOf)),
          outlines: [whole],
          holes: [
            mirrored([
              [neckX - 0.4, 0],
              ...spaced(0, Math.PI / 2, 20).map(angle =>
                onNeckline(yoke.neckline, 1, Math.sin(angle)),
              ),
            ]),
          ],
        },
      ];

  return {
    panels,
    girth: sided(side =>
      covered(fitting.girth[side], body.width[side], LEVEL.armpit, end),
    ),
    sleeves:
      bodice.sleeves === 'none'
        ? null
        : tailorSleeves(cloth, bodice, cut, build, {
            tip: yoke.tip,
            armpit,
            padding,
            yoke: mirrored(yoke.edge),
          }),
  };
}
