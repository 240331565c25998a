import { type ReactElement, useState } from 'react';

import { ActionRow, Card, IconTile, NoteRow, Row, useToast } from '..';

export default { title: 'Row' };

export function Kinds(): ReactElement {
  const toast = useToast();
  const [packed, setPacked] = useState(true);
  return (
    <Card>
      <Row title="Room" value="Study" />
      <Row
        title="Laptop"
        subtitle="Study"
        value="$1,260"
        leading={<IconTile icon="laptop" hue="blue" size={48} />}
        onPress={() => toast('Pressed')}
      />
      <Row title="Packed" checked={packed} onPress={() => setPacked(!packed)} />
      <NoteRow label="Insurance" text="Listed on the contents policy." />
      <ActionRow
        label="Mark for sale"
        icon="tag-outline"
        onPress={() => toast('Pressed')}
      />
    </Card>
  );
}
