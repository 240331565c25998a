import type { ReactElement } from 'react';

import { Button, Card, Stack, Text, TextField } from '../../../components';
import type { CodeSignIn } from '../hooks/useCodeSignIn';

interface Props {
  signIn: CodeSignIn;
  email: string;
  onChange(email: string): void;
  onSubmit(): void;
}

export function EmailForm({
  signIn,
  email,
  onChange,
  onSubmit,
}: Props): ReactElement {
  return (
    <Stack gap="md">
      <Card>
        <TextField
          bare
          label="E-mail"
          placeholder="Your e-mail"
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={email}
          error={signIn.error}
          onChangeText={text => {
            onChange(text);
            signIn.clearError();
          }}
          onSubmitEditing={onSubmit}
        />
      </Card>
      <Button label="Send code" busy={signIn.sending} onPress={onSubmit} />
      <Text variant="footnote" tone="secondary" align="center">
        We’ll e-mail you a six-digit code.
      </Text>
    </Stack>
  );
}
