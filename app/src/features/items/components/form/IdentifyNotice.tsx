import { ActivityIndicator } from 'react-native';
import type { ReactElement } from 'react';

import { ActionRow, Banner, Button, Card, Row } from '../../../../components';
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
  const { offered, busy, source, run, cancel } = useIdentify(form);

  if (busy) {
    return (
      <Card>
        <Row
          title="Identifying…"
          subtitle="Anything you type is kept"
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
  if (source && form.values.suggested.length > 0) {
    return (
      <Banner
        icon="creation"
        message={`Marked fields are suggestions from ${SOURCE_NAMES[source]}. Change any of them.`}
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
