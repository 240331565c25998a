import { type ReactElement, useState } from 'react';

import { Button } from '..';

import { ErrorBoundary } from './ErrorBoundary';

export default { title: 'ErrorBoundary' };

export function Recovering(): ReactElement {
  return (
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>
  );
}

function Fragile(): ReactElement {
  const [broken, setBroken] = useState(false);
  if (broken) throw new Error('Broken on purpose');
  return <Button label="Break this screen" onPress={() => setBroken(true)} />;
}
