import { type ReactElement, useState } from 'react';

import { outfitsRequestSchema } from '@almirah/core/schemas';

import { Card, IconButton, TextField } from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';

const LONGEST =
  outfitsRequestSchema.shape.brief.unwrap().maxLength ?? undefined;

/** Words for the text model. Emptying the field takes the brief back. */
export function BriefField({
  onAsk,
}: {
  onAsk: (brief: string) => void;
}): ReactElement {
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const [text, setText] = useState('');
  const ask = (): void => onAsk(text.trim());
  return (
    <Card>
      <TextField
        bare
        icon="creation"
        label="What are you dressing for?"
        placeholder="A wedding…"
        value={text}
        maxLength={LONGEST}
        hint={online ? null : offlineReason}
        returnKeyType="go"
        onChangeText={next => {
          setText(next);
          if (next === '') onAsk('');
        }}
        onSubmitEditing={ask}
        suffix={
          <IconButton
            icon="arrow-up"
            label="Ask"
            variant="filled"
            disabled={!online || !text.trim()}
            onPress={ask}
          />
        }
      />
    </Card>
  );
}
