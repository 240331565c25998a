import { useWindowDimensions } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow, Stack, Text } from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import { type TryOnParams, useTryOnAction } from '../../../shared/looks';

interface Props extends TryOnParams {
  main: ReactNode;
  trailing?: ReactNode;
}

/** Below this width, two labelled buttons do not fit on one line. */
const NARROW = 360;

export function TryOnOfflineNote(): ReactElement | null {
  const offlineReason = useOfflineReason('try it on');
  return useOnline() ? null : (
    <Text variant="footnote" tone="secondary" align="center">
      {offlineReason}
    </Text>
  );
}

/** A look's main action, with Try on beside it. */
export function LookButtons({
  itemIds,
  outfitId,
  builderKey,
  main,
  trailing,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const tryOn = useTryOnAction(itemIds, outfitId, builderKey);
  return (
    <Stack gap="xs">
      <ButtonRow>
        {main}
        <Button {...tryOn} variant="tinted" iconOnly={width < NARROW} />
        {trailing}
      </ButtonRow>
      <TryOnOfflineNote />
    </Stack>
  );
}
