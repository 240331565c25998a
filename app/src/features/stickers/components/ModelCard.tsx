import type { ReactElement } from 'react';

import { ActionRow, Card } from '../../../components';
import { useCapabilities, useOnline } from '../../../hooks';
import type { StickerDraft } from '../hooks/useStickerDraft';

/** Offers the chosen style from the server's image model, if it has one. */
export function ModelCard({
  draft: { generated, sticker, preferModel },
}: {
  draft: StickerDraft;
}): ReactElement | null {
  const online = useOnline();
  if (!useCapabilities().imageModel) return null;
  return (
    <Card>
      {generated.busy ? (
        <ActionRow
          icon="close"
          label="Cancel the drawing"
          hint="This can take a few minutes."
          onPress={generated.cancel}
        />
      ) : sticker && sticker === generated.current ? (
        <ActionRow
          icon="undo"
          label="Go back to your photo"
          onPress={() => preferModel(false)}
        />
      ) : (
        <ActionRow
          icon="creation"
          label="Redraw with AI"
          hint="Sends this photo to your server’s image model."
          disabled={!online}
          onPress={() => preferModel(true)}
        />
      )}
    </Card>
  );
}
