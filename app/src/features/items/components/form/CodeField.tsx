import { type ReactElement, useState } from 'react';

import { IconButton, Sheet, TextField } from '../../../../components';
import { type Obstacle, ObstacleBanner } from '../../../../shared/photo-picker';
import type { ItemForm } from '../../form/useItemForm';
import { Viewfinder } from '../Viewfinder';

const CODES = {
  serial: {
    label: 'Serial number',
    scan: 'Scan the serial number',
    autoCapitalize: 'characters',
  },
  barcode: { label: 'Barcode', scan: 'Scan the code', autoCapitalize: 'none' },
} as const;

interface Props {
  form: ItemForm;
  name: keyof typeof CODES;
}

/** A field that can be typed or scanned. */
export function CodeField({ form, name }: Props): ReactElement {
  const { scan, ...input } = CODES[name];
  const [camera, setCamera] = useState<Obstacle['reason'] | 'open' | null>(
    null,
  );
  return (
    <>
      <TextField
        {...input}
        autoCorrect={false}
        suffix={
          <IconButton
            icon="barcode-scan"
            variant="plain"
            label={scan}
            onPress={() => setCamera('open')}
          />
        }
        {...form.text(name)}
      />
      {camera && (
        <Sheet visible title={scan} onClose={() => setCamera(null)}>
          {camera === 'open' ? (
            <Viewfinder
              onUnavailable={setCamera}
              onCode={code => {
                form.set(name, code);
                setCamera(null);
              }}
            />
          ) : (
            <ObstacleBanner
              source="camera"
              reason={camera}
              instead="type the code"
            />
          )}
        </Sheet>
      )}
    </>
  );
}
