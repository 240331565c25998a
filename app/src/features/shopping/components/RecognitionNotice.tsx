import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import type { Wanted } from '../hooks/useWanted';

/** Why a photo has not been recognised, while no name stands in for it. */
export function RecognitionNotice({
  wanted: { piece, recognition },
}: {
  wanted: Wanted;
}): ReactElement | null {
  const online = useOnline();
  const offlineReason = useOfflineReason(
    'recognise the photo, or type its name.',
  );
  if (piece.photoKeys.length === 0 || piece.name || recognition.current)
    return null;
  if (!online)
    return <Banner icon="cloud-off-outline" message={offlineReason} />;
  if (!recognition.failure) return null;
  return (
    <Banner
      tone="warning"
      title="Type its name, or try again"
      message={recognition.failure}
      action={{ label: 'Try again', onPress: recognition.ask }}
    />
  );
}
