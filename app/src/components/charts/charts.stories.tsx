import { type ReactElement } from 'react';

import { HUES } from '../../theme';
import { Card, Text, useToast } from '..';

import { BarChart, DonutChart, LineChart } from '.';

export default { title: 'Charts' };

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun'].map((caption, x) => ({
  x,
  y: 1000 - x * 140,
  caption,
}));
const dollars = (value: number): string => `$${value}`;

export function Line(): ReactElement {
  return (
    <Card padded>
      <LineChart
        label="Book value"
        summary="Falls from $1,000 to $300."
        points={MONTHS.slice(0, 3)}
        projection={MONTHS.slice(2)}
        marks={[{ x: 1, y: 700, caption: 'Your estimate' }]}
        ticks={MONTHS.map(({ x, caption }) => ({
          x,
          label: caption,
          strong: x === 2,
        }))}
        formatValue={dollars}
        formatLevel={dollars}
        fromZero
      />
    </Card>
  );
}

export function Bars(): ReactElement {
  const toast = useToast();
  return (
    <Card padded>
      <BarChart
        formatLevel={dollars}
        bars={MONTHS.map(({ y, caption }) => ({
          tick: caption,
          label: `${dollars(y)} in ${caption}`,
          value: y,
          onPress: () => toast(caption),
        }))}
      />
    </Card>
  );
}

export function Donut(): ReactElement {
  const toast = useToast();
  return (
    <Card padded>
      <DonutChart
        label="Shares"
        side={128}
        slices={Object.entries(HUES).map(([name, colour], index) => ({
          value: 10 - index,
          colour,
          onPress: () => toast(name),
        }))}
      >
        <Text variant="title">128</Text>
      </DonutChart>
    </Card>
  );
}
