import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import type { Fitting } from '../hooks/useFitting';

/** What keeps a piece, or the whole look, off the figure. */
export function FittingNotice({
  fitting,
}: {
  fitting: Fitting;
}): ReactElement | null {
  const navigation = useNavigation();
  const [untyped] = fitting.untyped;
  if (untyped) {
    return (
      <Banner
        tone="warning"
        message={`Choose a type for “${untyped.name}” to try it on.`}
        action={{
          label: 'Edit',
          onPress: () => navigation.navigate('ItemForm', { id: untyped.id }),
        }}
      />
    );
  }
  return fitting.worn ? null : (
    <Banner message="Add another piece to try this on." />
  );
}
