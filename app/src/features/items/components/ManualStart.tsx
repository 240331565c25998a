import type { ReactElement } from 'react';

import { Row } from '../../../components';

export function ManualStart({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <Row
      solidIcon
      icon="pencil"
      hue="amber"
      title="Enter manually"
      subtitle="A name is enough to start"
      onPress={onPress}
    />
  );
}
