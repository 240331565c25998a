import type { ReactElement } from 'react';

import { Card, CardCell, Row, Stack, Text, useToast } from '..';

export default { title: 'Card' };

export function Headed(): ReactElement {
  const toast = useToast();

  return (
    <Stack gap="md">
      <Card
        title="Most used"
        action={{ label: 'See all', onPress: () => toast('Pressed') }}
        padded
      >
        <Text>Anything can go in a padded card.</Text>
      </Card>
      <Card label="Purchase" footer="Used to work out the book value.">
        <Row title="Price" value="$40.00" />
        <Row title="Bought" value="7 Jan 2025" />
      </Card>
    </Stack>
  );
}

export function AsListCells(): ReactElement {
  const rooms = ['Study', 'Bedroom', 'Garage'];
  return (
    <Stack>
      {rooms.map((room, index) => (
        <CardCell
          key={room}
          first={index === 0}
          last={index === rooms.length - 1}
        >
          <Row title={room} />
        </CardCell>
      ))}
    </Stack>
  );
}
