import { TONE_SWATCHES } from '@almirah/core/catalogue';
import type { FigureTone } from '@almirah/core/schemas';

import { spaced } from '../../maths/numbers';
import {
  enclosed,
  flowing,
  mirrored,
  moved,
  onSide,
  type Outline,
  type Point,
  rounded,
  type Side,
  SIDES,
} from '../../maths/points';
import type { Bitmap } from '../../raster/bitmap';
import { type Panel, UNSHADED } from '../paint/panel';
import type { Bump } from '../paint/relief';

import { type Build, LEVEL } from './builds';
import { EAR, FEATURES, FINGER_GAPS, FOOT, HAND, paired } from './details';
import {
  DELTOID,
  edgeOf,
  legOf,
  type Limb,
  shoulderCap,
  shoulderLine,
  tubeOf,
} from './figure';

const ROUNDNESS = 0.5;
/** The hair is carved from the same stuff as the figure, and stained darker. */
const HAIR_TINT = [0.52, 0.45, 0.42, 1];
const CREASE_TINT = [0.52, 0.45, 0.42, 0.45];

const LINEN = plain('#efe8dc');
const BANDS = { chest: [42, 55], hips: [77, 93] } as const;

function plain(colour: string): Bitmap {
  return {
    data: Uint8ClampedArray.from(Buffer.from(`${colour.slice(1)}ff`, 'hex')),
    width: 1,
    height: 1,
  };
}

function onBothSides(outline: (side: Side) => Outline): Outline[] {
  return SIDES.map(side => outline(side).map(point => onSide(side, point)));
}

/** The shop-window figure, in the parts that are painted between its clothes. */
export class Mannequin {
  private readonly texture: Bitmap;

  constructor(
    private readonly build: Build,
    tone: FigureTone,
  ) {
    this.texture = plain(TONE_SWATCHES[tone]);
  }

  skin(outlines: Outline[], more: Partial<Panel> = {}): Panel {
    return {
      outlines,
      texture: this.texture,
      roundness: ROUNDNESS,
      shadow: 0,
      ...more,
    };
  }

  /** All but the head. In shoes, the legs end at the level of `shod`. */
  body(arm: Limb, shod?: number): Panel {
    const { build } = this;
    const legs = onBothSides(side =>
      tubeOf(legOf(build, side), LEVEL.hip, shod ?? LEVEL.ankle + 1),
    );
    const feet = onBothSides(side =>
      extremity(FOOT, legOf(build, side), LEVEL.ankle, 2.7),
    );
    const knees = SIDES.map((side): Bump => ({
      centre: [side * legOf(build, side).centre(LEVEL.knee), LEVEL.knee - 1],
      spread: [2.2, 3],
      height: 0.55,
    }));
    const collarbones = paired({
      centre: [6.5, 31.6],
      spread: [4.4, 0.9],
      height: 0.2,
    });
    return this.skin(
      [this.trunk(), ...this.upperArms(arm), ...legs, ...(shod ? [] : feet)],
      {
        bumps: [...paired(build.chest), ...collarbones, ...knees],
      },
    );
  }

  /** A plain band of linen, for a look that has nothing over the chest or the hips. */
  band(over: keyof typeof BANDS): Panel {
    const [top, bottom] = BANDS[over];
    const outline = mirrored(
      spaced(top, bottom, 12).map(y => [this.build.trunk(y) + 0.2, y]),
    );
    return this.skin([outline], {
      texture: LINEN,
      form: [this.trunk()],
      bumps: paired(this.build.chest),
      shadow: 0.2,
    });
  }

  /** The arms again from the cuffs down, where they hang in front of the clothes. */
  arms(arm: Limb, cuff: number): Panel[] {
    const from = Math.max(cuff - 8, LEVEL.armpit);
    return SIDES.flatMap(side => {
      const placed = (outline: Outline): Outline =>
        outline.map(point => onSide(side, point));
      const onWrist = (shape: Outline): Outline =>
        placed(extremity(shape, arm, LEVEL.wrist, 2));
      return [
        this.skin([placed(tubeOf(arm, from, LEVEL.wrist)), onWrist(HAND)], {
          form: [placed(tubeOf(arm, from - 8, from))],
          fadeIn: 'panel',
        }),
        {
          outlines: FINGER_GAPS.map(onWrist),
          texture: this.tinted(CREASE_TINT),
          ...UNSHADED,
        },
      ];
    });
  }

  head(): Panel[] {
    const { head } = this.build;
    const left = head.slice(1, -1).map(point => onSide(-1, point));
    const face = rounded(enclosed(head, left));
    const ears = onBothSides(() =>
      rounded(EAR).map(point => moved(point, head[3]!)),
    );
    return [
      this.skin(ears),
      this.skin([face], { bumps: FEATURES, shadow: 0.26 }),
    ];
  }

  /** The locks that go behind the neck, or over the face. Each shades the one before. */
  hair(where: keyof Build['hair']): Panel[][] {
    const texture = this.tinted(HAIR_TINT);
    return this.build.hair[where].map(lock => [
      { outlines: [rounded(lock)], texture, roundness: 0.7, shadow: 0.2 },
    ]);
  }

  private tinted(tint: number[]): Bitmap {
    return {
      ...this.texture,
      data: this.texture.data.map((value, channel) => value * tint[channel]!),
    };
  }

  private trunk(): Outline {
    const { neck, shoulder, trunk } = this.build;
    const slope = shoulderLine(this.build);
    return mirrored([
      ...flowing([
        [neck, 15],
        [neck - 0.1, 21],
        [neck + 0.1, 24.6],
        [neck + 0.8, LEVEL.neck],
      ]),
      ...spaced(neck + 1.4, shoulder, 12).map((x): Point => [x, slope(x)]),
      ...spaced(LEVEL.shoulder + 4, LEVEL.crotch, 40).map((y): Point => [
        trunk(y),
        y,
      ]),
    ]);
  }

  private upperArms(arm: Limb): Outline[] {
    const { shoulder } = this.build;
    return onBothSides(() => [
      ...shoulderCap([shoulder, LEVEL.shoulder], arm),
      ...edgeOf(arm, 1, DELTOID, LEVEL.waist),
      ...edgeOf(arm, -1, LEVEL.waist, LEVEL.shoulder + 2),
    ]);
  }
}

/** Sets a hand or foot on the end of its limb, widened to match it. */
function extremity(
  shape: Outline,
  limb: Limb,
  level: number,
  drawnRadius: number,
): Outline {
  const widen = limb.radius(level) / drawnRadius;
  return flowing(shape).map(([x, y]) =>
    moved([limb.centre(level), level], [x * widen, y]),
  );
}
