import { memo, type ReactElement } from 'react';
import { Defs, G, Image, Mask, Path, Pattern, Rect } from 'react-native-svg';

import type { Stroke } from '@almirah/core/schemas';

import { useTheme } from '../../../theme';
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
const DISCARDED_OPACITY = 0.3;
/** In points. No floor or bed looks like this chequer, so what is gone shows. */
const CHEQUER = 9;

/** The server's cut-out with the owner's strokes, drawn here so they show at once. */
export const CutoutPreview = memo(function CutoutPreview({
  viewport,
  photoUri,
  cutoutUri,
  strokes = [],
  turn,
}: Props): ReactElement {
  const { colours } = useTheme();
  const square = CHEQUER / viewport.scale;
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
        <Pattern
          id="chequer"
          patternUnits="userSpaceOnUse"
          width={2 * square}
          height={2 * square}
        >
          <Path
            d={`M0 0h${square}v${2 * square}h${square}v${-square}H0z`}
            fill={colours.accent}
            fillOpacity={0.24}
          />
        </Pattern>
      </Defs>
      {turn === undefined && <Rect fill="url(#chequer)" {...whole} />}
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
