import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { serverName } from '../../../api';
import { Icon, Stack, Text, Touchable } from '../../../components';
import { space, TOUCH } from '../../../theme';
import { useAuth } from '../hooks/useAuth';
import { useCodeSignIn } from '../hooks/useCodeSignIn';
import { useServer } from '../hooks/useServer';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { OfflineBanner } from './OfflineBanner';
import { ServerSheet } from './ServerSheet';

export function SignInForm(): ReactElement {
  const signIn = useCodeSignIn(useAuth().signIn);
  const server = useServer();
  const [email, setEmail] = useState('');
  const [choosingServer, setChoosingServer] = useState(false);
  const name = server.url ? serverName(server.url) : 'Choose';

  function sendCode(): void {
    if (server.url) void signIn.send({ serverUrl: server.url, email });
    else setChoosingServer(true);
  }

  return (
    <Stack gap="md">
      {(signIn.unreachable || !server.reachable) && <OfflineBanner />}
      {signIn.sentTo ? (
        <CodeForm
          signIn={signIn}
          sentTo={signIn.sentTo}
          otherAction={{ label: 'Change address', onPress: signIn.startOver }}
        />
      ) : (
        <>
          <EmailForm
            signIn={signIn}
            email={email}
            onChange={setEmail}
            onSubmit={sendCode}
          />
          <Touchable
            label={`Server, ${name}`}
            onPress={() => setChoosingServer(true)}
            style={styles.server}
          >
            <Text variant="callout" tone="secondary">
              Server
            </Text>
            <Text
              variant="callout"
              tone="accent"
              numberOfLines={1}
              style={styles.serverName}
            >
              {name}
            </Text>
            <Icon name="pencil-outline" size={16} tone="accent" />
          </Touchable>
        </>
      )}
      {choosingServer && (
        <ServerSheet
          url={server.url}
          onChoose={url => {
            server.choose(url);
            signIn.startOver();
          }}
          onClose={() => setChoosingServer(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  server: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  serverName: { flexShrink: 1 },
});
