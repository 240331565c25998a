import { type ReactElement, useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { HUES, useTheme } from '../../theme';

export interface Spot {
  x: number;
  y: number;
}

interface Props {
  width: number;
  height: number;
  floor: number;
  line: Spot[];
  dashed: Spot[];
  dots: Spot[];
  touched: Spot | null;
}

const pathOf = (spots: Spot[]): string =>
  spots.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join('');

/** The drawing of a line chart, in points on screen. */
export function LinePlot({
  width,
  height,
  floor,
  line,
  dashed,
  dots,
  touched,
}: Props): ReactElement {
  const { colours } = useTheme();
  const fade = useId();
  const first = line[0];
  const last = line.at(-1);
  const focus = touched ?? last;
  const stroke = {
    fill: 'none',
    stroke: colours.accent,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colours.accent} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colours.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {first && last && (
        <Path
          d={`${pathOf(line)}V${floor}H${first.x}Z`}
          fill={`url(#${fade})`}
        />
      )}
      {dashed.length > 0 && (
        <Path
          d={pathOf(dashed)}
          {...stroke}
          strokeWidth={2}
          strokeDasharray="2 6"
          opacity={0.7}
        />
      )}
      <Path d={pathOf(line)} {...stroke} strokeWidth={2.5} />
      {dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4}
          fill={HUES.amber}
          stroke={colours.card}
          strokeWidth={1.5}
        />
      ))}
      {touched && (
        <Line
          x1={touched.x}
          x2={touched.x}
          y1={0}
          y2={floor}
          stroke={colours.secondary}
        />
      )}
      {focus && (
        <Circle
          cx={focus.x}
          cy={focus.y}
          r={5.5}
          fill={colours.accent}
          stroke={colours.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
