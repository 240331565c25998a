import type { ReactElement } from 'react';

import type { TryOnRequest } from '@almirah/core/schemas';

import { messageOf } from '../../api';
import { Button, ButtonRow, useToast } from '../../components';
import { useRequest } from '../../hooks';

import { useMakePicture } from './useMadePicture';
import { useSharePicture } from './useSharePicture';

interface Props {
  saveLabel: string;
  saved: boolean;
  /** Left out while there is nothing to save or to share. */
  onSave?: () => unknown;
  shareKey?: string | null;
  /** A card that is made, and shared instead, when Share is pressed. */
  card?: TryOnRequest | null;
  fileName: string;
}

export function SaveAndShare({
  saveLabel,
  saved,
  onSave,
  shareKey,
  card,
  fileName,
}: Props): ReactElement {
  const toast = useToast();
  const sharePicture = useSharePicture();
  const making = useRequest(useMakePicture(), {
    onError: error => toast(messageOf(error)),
  });

  async function share(): Promise<void> {
    const key = card
      ? (await making.run({ ...card, card: true }))?.key
      : shareKey;
    if (key) await sharePicture(key, fileName);
  }

  return (
    <ButtonRow>
      <Button
        grow
        label={saved ? 'Saved' : saveLabel}
        icon={saved ? 'check' : undefined}
        disabled={saved || !onSave}
        onPress={() => onSave?.()}
      />
      <Button
        variant="tinted"
        icon="export-variant"
        label="Share"
        busy={making.busy}
        disabled={!card && !shareKey}
        onPress={share}
      />
    </ButtonRow>
  );
}
