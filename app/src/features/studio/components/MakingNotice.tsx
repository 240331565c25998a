import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { useOnline } from '../../../hooks';
import type { MadePicture } from '../hooks/useMadePicture';

interface Props {
  picture: MadePicture;
  whenOffline: string;
}

/** Why a picture is not being made, and what to do about it. */
export function MakingNotice({
  picture,
  whenOffline,
}: Props): ReactElement | null {
  if (!useOnline())
    return <Banner icon="cloud-off-outline" message={whenOffline} />;
  if (!picture.failure) return null;
  return (
    <Banner
      tone="error"
      message={picture.failure}
      action={{ label: 'Try again', onPress: picture.make }}
    />
  );
}
