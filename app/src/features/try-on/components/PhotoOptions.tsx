import type { ReactElement } from 'react';

import { ActionRow, Row } from '../../../components';
import type { MadePicture } from '../../../shared/made-pictures';

export function PhotoOptions({
  photo,
  disabled,
}: {
  photo: MadePicture;
  disabled: boolean;
}): ReactElement {
  if (photo.busy) {
    return (
      <ActionRow
        icon="close"
        label="Cancel the photo"
        hint="This can take a few minutes."
        onPress={photo.cancel}
      />
    );
  }
  if (photo.current) {
    return (
      <Row
        icon="creation"
        title="An impression of the look"
        subtitle="AI may have changed details of your clothes."
      />
    );
  }
  return (
    <ActionRow
      icon="creation"
      label="Make the photo"
      hint="Sends this picture to your server’s image model."
      disabled={disabled}
      onPress={photo.ask}
    />
  );
}
