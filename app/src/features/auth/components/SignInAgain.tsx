import { type ReactElement, useState } from 'react';

import { Banner, Button, Sheet, Text } from '../../../components';
import { useAccount, useUser } from '../../../hooks';
import { useAuth } from '../hooks/useAuth';
import { useCodeSignIn } from '../hooks/useCodeSignIn';

import { AccountGoneSheet } from './AccountGoneSheet';
import { CodeForm } from './CodeForm';
import { OfflineBanner } from './OfflineBanner';

function SignInSheet({ onClose }: { onClose(): void }): ReactElement {
  const { serverUrl } = useAccount();
  const { id, email } = useUser();
  const auth = useAuth();
  const [replaced, setReplaced] = useState(false);

  const signIn = useCodeSignIn(async session => {
    // A server of release 1.0.0 answers with a new account instead of refusing.
    if (session.user.id !== id) return setReplaced(true);
    await auth.signIn(session);
    onClose();
  });

  if (signIn.gone || replaced) return <AccountGoneSheet onClose={onClose} />;
  return (
    <Sheet
      visible
      title="Sign in again"
      onClose={onClose}
      footer={
        !signIn.sentTo && (
          <Button
            label="Send code"
            busy={signIn.sending}
            onPress={() => signIn.send({ serverUrl, email, accountId: id })}
          />
        )
      }
    >
      {signIn.unreachable && <OfflineBanner />}
      {signIn.sentTo ? (
        <CodeForm signIn={signIn} sentTo={signIn.sentTo} />
      ) : (
        <>
          {signIn.error && <Banner tone="error" message={signIn.error} />}
          <Text variant="callout" tone="secondary" align="center">
            We’ll e-mail a six-digit code to{'\n'}
            {email}
          </Text>
        </>
      )}
    </Sheet>
  );
}

/** Renews an ended session without touching the cache or the queues. */
export function SignInAgain(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Sign in again" onPress={() => setOpen(true)} />
      {open && <SignInSheet onClose={() => setOpen(false)} />}
    </>
  );
}
