import { type ReactElement, useState } from 'react';

import { IconButton, Sheet, TextField } from '../../../../components';
import { type Obstacle, ObstacleBanner } from '../../../../shared/photo-picker';
import type { ItemForm } from '../../form/useItemForm';
import { Viewfinder } from '../Viewfinder';

export function BarcodeField({ form }: { form: ItemForm }): ReactElement {
  const [camera, setCamera] = useState<Obstacle['reason'] | 'open' | null>(
    null,
  );
  return (
    <>
      <TextField
        label="Barcode"
        autoCapitalize="none"
        autoCorrect={false}
        suffix={
          <IconButton
            icon="barcode-scan"
            variant="plain"
            label="Scan the code"
            onPress={() => setCamera('open')}
          />
        }
        {...form.text('barcode')}
      />
      {camera && (
        <Sheet visible title="Scan the code" onClose={() => setCamera(null)}>
          {camera === 'open' ? (
            <Viewfinder
              onUnavailable={setCamera}
              onCode={code => {
                form.set('barcode', code);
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
