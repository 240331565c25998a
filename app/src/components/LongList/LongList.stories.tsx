import { View } from 'react-native';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { CardCell, LongList, Row } from '..';

export default { title: 'LongList' };

const BOXES = range(1, 1001);

export function Boxes(): ReactElement {
  return (
    <View style={{ height: 320 }}>
      <LongList
        data={BOXES}
        renderItem={({ item: box }) => (
          <CardCell first={box === 1} last={box === BOXES.length}>
            <Row title={`Box ${box}`} />
          </CardCell>
        )}
      />
    </View>
  );
}
