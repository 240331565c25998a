import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type Action,
  Button,
  Card,
  Stack,
  Text,
  TextField,
  useToast,
} from '../../../components';
import type { CodeSignIn } from '../hooks/useCodeSignIn';

const CODE_LENGTH = 6;

interface Props {
  signIn: CodeSignIn;
  sentTo: NonNullable<CodeSignIn['sentTo']>;
  otherAction?: Action;
}

export function CodeForm({ signIn, sentTo, otherAction }: Props): ReactElement {
  const [code, setCode] = useState('');
  const toast = useToast();

  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    signIn.clearError();
    if (digits.length === CODE_LENGTH) void signIn.verify(sentTo, digits);
  }

  function submit(): void {
    // A code works once, so a second request would fail after the first won.
    if (!signIn.verifying) void signIn.verify(sentTo, code);
  }

  async function resend(): Promise<void> {
    setCode('');
    if (await signIn.send(sentTo)) toast('A new code is on its way');
  }

  return (
    <Stack gap="md">
      <Text variant="callout" tone="secondary" align="center">
        Enter the code we sent to{'\n'}
        <Text variant="callout" tone="text" weight="semibold">
          {sentTo.email}
        </Text>
      </Text>
      <Card>
        <TextField
          bare
          autoFocus
          label="Six-digit code"
          placeholder="Six-digit code"
          icon="key-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={signIn.error}
          onChangeText={type}
          onSubmitEditing={submit}
          style={code ? styles.digits : undefined}
        />
      </Card>
      <Button label="Sign in" busy={signIn.verifying} onPress={submit} />
      <Stack row wrap justify="center">
        <Button
          label="Send a new code"
          variant="plain"
          size="small"
          disabled={signIn.sending || signIn.verifying}
          onPress={resend}
        />
        {otherAction && (
          <Button {...otherAction} variant="plain" size="small" />
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  digits: { letterSpacing: 6, fontVariant: ['tabular-nums'] },
});
