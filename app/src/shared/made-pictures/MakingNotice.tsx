import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { useOfflineReason, useOnline } from '../../hooks';

import type { MadePicture } from './useMadePicture';

interface Props {
  picture: MadePicture;
  /** Completes "Connect to…". */
  purpose: string;
}

/** Why a picture is not being made, and what to do about it. */
export function MakingNotice({ picture, purpose }: Props): ReactElement | null {
  const offlineReason = useOfflineReason(`${purpose}.`);
  if (!useOnline())
    return <Banner icon="cloud-off-outline" message={offlineReason} />;
  if (!picture.failure) return null;
  return (
    <Banner
      tone="error"
      message={picture.failure}
      action={{ label: 'Try again', onPress: picture.ask }}
    />
  );
}
