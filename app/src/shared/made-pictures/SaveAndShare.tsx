import type { ReactElement } from 'react';

import { Button, ButtonRow } from '../../components';

import { useSharePicture } from './useSharePicture';

interface Props {
  saveLabel: string;
  saved: boolean;
  /** Left out while there is nothing to save or to share. */
  onSave?: () => unknown;
  shareKey?: string | null;
  fileName: string;
}

export function SaveAndShare({
  saveLabel,
  saved,
  onSave,
  shareKey,
  fileName,
}: Props): ReactElement {
  const share = useSharePicture();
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
        disabled={!shareKey}
        onPress={() => shareKey && share(shareKey, fileName)}
      />
    </ButtonRow>
  );
}
