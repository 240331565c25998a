import type { ReactElement } from 'react';

import { ActionRow, Card, Sheet, Text, useConfirm } from '../../../components';
import { useAuth } from '../hooks/useAuth';

/** This phone's copy may be the last, so only the owner may remove it. */
export function AccountGoneSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const auth = useAuth();
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: 'Remove your records and pictures?',
      message: 'The server has no copy. This cannot be undone.',
      action: 'Remove',
      destructive: true,
    });
    if (agreed) await auth.forgetAccount();
  }

  return (
    <Sheet visible title="Account not found" onClose={onClose}>
      <Text variant="callout" tone="secondary" align="center">
        Your account was deleted, or the server was restored from an older
        backup. What this phone holds stays here until you remove it.
      </Text>
      <Card>
        <ActionRow
          destructive
          label="Remove from this phone"
          onPress={remove}
        />
      </Card>
    </Sheet>
  );
}
