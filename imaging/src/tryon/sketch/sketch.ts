import { boxOf, type Outline, type Point } from '../../maths/points';
import { type Packed, plain } from '../../raster/colour';
import { type Swatch, woven } from '../cloth/swatch';
import { boxPatch, laidFlat } from '../geometry/patch';
import type { Mark, Panel, Ply } from '../paint/panel';

/** One colour, or cloth from a photo. */
export type Material = Packed | Swatch;

/** One piece of a drawn thing, such as a shoe's sole. `Name` names its materials. */
export interface Part<Name extends string> extends Partial<
  Pick<Panel, 'holes' | 'form' | 'roundness' | 'shadow'>
> {
  outlines: readonly Outline[];
  of: Name;
  marks?: readonly Mark<Name>[];
  /** Pixels that are stretched over it in place of its material. */
  photo?: Required<Pick<Panel, 'texture' | 'pins'>>;
}

const FINISH = { roundness: 0.5, shadow: 0.3 };

/** Fills outlines with a material, repeated at its own size. */
export function madeOf(
  material: Material,
  outlines: readonly Outline[],
): Pick<Panel, 'outlines' | 'texture' | 'pins'> {
  if (typeof material === 'number')
    return { outlines, texture: plain(material) };
  const box = boxOf(outlines.flat());
  const texture = woven(material, box);
  const cloth = boxPatch({ ...texture, left: 0, top: 0 });
  return { outlines, texture, pins: laidFlat(boxPatch(box), cloth) };
}

/** Makes up parts, back to front, and sets them in place on the figure. */
export function sketch<Name extends string>(
  parts: readonly Part<Name>[],
  materials: Record<Name, Material>,
  place: (point: Point) => Point = point => point,
): Ply[] {
  const placed = (outlines: readonly Outline[] = []): Outline[] =>
    outlines.map(outline => outline.map(place));
  const inkOf = (ink: Mark<Name>['ink']): Mark['ink'] => {
    if (ink === 'shade') return 'shade';
    if (ink === 'light') return 'light';
    const material: Material = materials[ink];
    return typeof material === 'number' ? material : material.colour;
  };
  return parts.map(
    ({ of, outlines, holes, form, marks = [], photo, ...finish }) => [
      {
        ...FINISH,
        ...finish,
        ...(photo
          ? {
              outlines: placed(outlines),
              texture: photo.texture,
              pins: photo.pins.map(pin => ({
                ...pin,
                place: place(pin.place),
              })),
            }
          : madeOf(materials[of], placed(outlines))),
        holes: placed(holes),
        form: placed(form),
        marks: marks.map(mark => ({
          ...mark,
          outlines: placed(mark.outlines),
          ink: inkOf(mark.ink),
        })),
      },
    ],
  );
}
