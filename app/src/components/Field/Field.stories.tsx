import { type ReactElement, useState } from 'react';

import {
  Card,
  DateField,
  MoneyField,
  SelectField,
  SwitchRow,
  TextField,
} from '..';

export default { title: 'Field' };

export function Form(): ReactElement {
  const [name, setName] = useState('');
  const [bought, setBought] = useState<string | null>('2025-03-10');
  const [room, setRoom] = useState<string | null>(null);
  const [sentimental, setSentimental] = useState(true);
  const rooms = ['Study', 'Garage'].map(label => ({ value: label, label }));
  return (
    <Card>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        error={!name && 'Enter a name'}
      />
      <MoneyField suggested label="Price" currency="USD" defaultValue="40.00" />
      <DateField clearable label="Bought" value={bought} onChange={setBought} />
      <SelectField
        label="Room"
        noneLabel="No room"
        options={rooms}
        value={room}
        onChange={setRoom}
      />
      <SwitchRow
        label="Sentimental"
        value={sentimental}
        onChange={setSentimental}
      />
      <TextField
        multiline
        label="Story"
        placeholder="Where did it come from?"
      />
    </Card>
  );
}
