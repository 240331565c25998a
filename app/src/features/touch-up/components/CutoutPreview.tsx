import { memo, type ReactElement } from 'react';
import { Defs, G, Image, Mask, Rect } from 'react-native-svg';

import type { Stroke } from '@almirah/core/schemas';

import type { Viewport } from '../viewport';

import { Layer, StrokePath } from './Layer';

interface Props {
  viewport: Viewport;
  photoUri: string;
  cutoutUri: string;
  strokes?: Stroke[];
  /** Shows the finished cut-out at this turn, without the photo behind it. */
  turn?: number;
}

/** Faint enough to tell from the cut-out, and clear enough to brush back. */
const DISCARDED_OPACITY = 0.25;

/** The server's cut-out with the owner's strokes, drawn here so they show at once. */
export const CutoutPreview = memo(function CutoutPreview({
  viewport,
  photoUri,
  cutoutUri,
  strokes = [],
  turn,
}: Props): ReactElement {
  const { width, height } = viewport.photo;
  const whole = { x: 0, y: 0, width, height };
  const picture = { ...whole, preserveAspectRatio: 'none' };
  const brushed = strokes.map((stroke, index) => (
    <StrokePath
      key={index}
      stroke={stroke}
      photo={whole}
      colour={stroke.brush === 'keep' ? 'white' : 'black'}
    />
  ));
  return (
    <Layer viewport={viewport}>
      <Defs>
        <Mask id="unerased" maskUnits="userSpaceOnUse" {...whole}>
          <Rect fill="white" {...whole} />
          {brushed}
        </Mask>
        <Mask id="kept" maskUnits="userSpaceOnUse" {...whole}>
          <Rect fill="black" {...whole} />
          {brushed}
        </Mask>
      </Defs>
      <G transform={`rotate(${turn ?? 0} ${width / 2} ${height / 2})`}>
        {turn === undefined && (
          <Image
            href={{ uri: photoUri }}
            opacity={DISCARDED_OPACITY}
            {...picture}
          />
        )}
        <Image href={{ uri: cutoutUri }} mask="url(#unerased)" {...picture} />
        <Image href={{ uri: photoUri }} mask="url(#kept)" {...picture} />
      </G>
    </Layer>
  );
});
