import { ActivityIndicator } from 'react-native';
import type { ReactElement } from 'react';

import { likeliestKinds } from '@almirah/core/belongings/labelling';

import {
  ActionRow,
  Banner,
  Button,
  Card,
  Chip,
  ChipRow,
  Heading,
  Row,
  Stack,
} from '../../../../components';
import { useOfflineReason, useOnline } from '../../../../hooks';
import { SOURCE_NAMES } from '../../../../shared/items';
import { useTheme } from '../../../../theme';
import { useIdentify } from '../../form/useIdentify';
import type { ItemForm } from '../../form/useItemForm';

/** Runs identification for the form, and says how it is going. */
export function IdentifyNotice({
  form,
}: {
  form: ItemForm;
}): ReactElement | null {
  const { colours } = useTheme();
  const online = useOnline();
  const offlineReason = useOfflineReason();
  const { offered, busy, delay, run, cancel } = useIdentify(form);
  const { seen } = form.values;
  const likeliest = likeliestKinds(seen?.choices);

  if (busy) {
    return (
      <Card>
        <Row
          title="Identifying…"
          subtitle="Anything you type is kept"
          hint={delay}
          leading={<ActivityIndicator color={colours.accent} aria-hidden />}
          accessory={
            <Button
              variant="plain"
              size="small"
              label="Stop"
              onPress={cancel}
            />
          }
        />
      </Card>
    );
  }
  if (
    likeliest.length > 0 &&
    !seen?.draft.name &&
    !form.values.changes.kindId
  ) {
    return (
      <Stack>
        <Heading label="Which is it?" />
        <ChipRow wrap label="Likeliest">
          {likeliest.map(kind => (
            <Chip
              key={kind.id}
              tinted
              label={kind.name}
              onPress={() => form.set('kindId', kind.id)}
            />
          ))}
        </ChipRow>
      </Stack>
    );
  }
  if (seen) {
    return (
      <Banner
        icon="creation"
        message={`Marked fields are suggestions from ${SOURCE_NAMES[seen.source]}. Change any of them.`}
      />
    );
  }
  if (!offered) return null;
  return (
    <Card>
      <ActionRow
        icon="creation"
        label="Identify it for me"
        disabled={!online}
        hint={online ? null : offlineReason}
        onPress={run}
      />
    </Card>
  );
}
