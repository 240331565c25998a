import { type ReactElement, useState } from 'react';

import { Row, SwitchRow } from '../../../components';
import type { Fitting } from '../hooks/useFitting';

import { FigureSheet } from './FigureSheet';

export function LookOptions({
  fitting,
  disabled,
}: {
  fitting: Fitting;
  disabled: boolean;
}): ReactElement {
  const { figure, tucked, setTucked, worn } = fitting;
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SwitchRow
        label="Tuck in"
        value={tucked}
        disabled={disabled || !setTucked}
        onChange={next => setTucked?.(next)}
      />
      <Row
        chevron
        title="Your figure"
        value={`Size ${figure.size.toUpperCase()}`}
        disabled={disabled || !worn}
        onPress={() => setChoosing(true)}
      />
      {choosing && worn && (
        <FigureSheet
          figure={figure}
          look={worn}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
