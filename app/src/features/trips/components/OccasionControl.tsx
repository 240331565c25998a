import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '@almirah/core/catalogue';
import { type Occasion, OCCASIONS } from '@almirah/core/schemas';

import { SegmentedControl } from '../../../components';

interface Props {
  label: string;
  value: Occasion;
  onChange: (occasion: Occasion) => unknown;
}

const OPTIONS = OCCASIONS.map(value => ({
  value,
  label: OCCASION_LABELS[value],
}));

export function OccasionControl(props: Props): ReactElement {
  return <SegmentedControl options={OPTIONS} {...props} />;
}
