import type { ReactElement } from 'react';

import { Button, ButtonRow, IconButton, Stack, useToast } from '..';

export default { title: 'Button' };

export function Variants(): ReactElement {
  const toast = useToast();
  const onPress = (): void => toast('Pressed');
  return (
    <Stack gap="md">
      <ButtonRow>
        <Button grow label="Wear this" icon="check" onPress={onPress} />
        <Button label="Try on" variant="tinted" onPress={onPress} />
        <Button
          iconOnly
          label="Shuffle"
          icon="shuffle-variant"
          variant="tinted"
          onPress={onPress}
        />
      </ButtonRow>
      <Button busy label="Saving" onPress={onPress} />
      <Button disabled label="Offline" onPress={onPress} />
      <Button destructive label="Delete" variant="tinted" onPress={onPress} />
    </Stack>
  );
}

export function Round(): ReactElement {
  const toast = useToast();
  const variants = ['tinted', 'filled', 'plain', 'quiet', 'raised'] as const;
  return (
    <Stack row gap="sm">
      {variants.map(variant => (
        <IconButton
          key={variant}
          icon="plus"
          label="Add"
          variant={variant}
          onPress={() => toast('Pressed')}
        />
      ))}
    </Stack>
  );
}
