import type { ReactElement } from 'react';

import { Card, DesignProvider, PlainScreen, Row } from '..';

export default { title: 'DesignProvider' };

export function AlwaysDark(): ReactElement {
  return (
    <DesignProvider appearance="dark">
      <PlainScreen>
        <Card label="Settings">
          <Row title="Appearance" value="Dark" />
        </Card>
      </PlainScreen>
    </DesignProvider>
  );
}
