import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '@almirah/core/schemas';

import { Icon, IconButton, inputText, Text } from '../../../components';
import { useOfflineReason } from '../../../hooks';
import {
  makeStyles,
  radius,
  space,
  TOUCH,
  useLargeText,
  useTheme,
} from '../../../theme';
import type { Conversation } from '../hooks/useConversation';

interface Props {
  conversation: Conversation;
  online: boolean;
  /** Shown above the field. */
  children: ReactNode;
}

const PROMPT = 'Ask about your things';

export function Composer({
  conversation: { thinking, ask, stop },
  online,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const { colours } = useTheme();
  const offlineReason = useOfflineReason('ask a question');
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const canSend = online && !thinking && question !== '';

  async function send(): Promise<void> {
    if (!canSend) return;
    Keyboard.dismiss();
    setDraft('');
    if (!(await ask(question))) setDraft(question);
  }

  return (
    <View style={styles.composer}>
      {children}
      {!online && (
        <View role="status" style={styles.offline}>
          <Icon name="cloud-off-outline" size={16} tone="secondary" />
          <Text variant="footnote" tone="secondary">
            {offlineReason}
          </Text>
        </View>
      )}
      <View style={styles.field}>
        <TextInput
          aria-label={PROMPT}
          placeholder={largeText ? 'Ask…' : PROMPT}
          placeholderTextColor={colours.secondary}
          selectionColor={colours.accent}
          value={draft}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          onChangeText={setDraft}
          onSubmitEditing={send}
          style={styles.input}
        />
        {thinking ? (
          <IconButton icon="stop" label="Stop" onPress={stop} />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            variant="filled"
            disabled={!canSend}
            onPress={send}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  composer: { gap: space.xs },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingBottom: space.xs,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.separator,
    backgroundColor: colours.card,
  },
  input: { ...inputText, flex: 1, minHeight: TOUCH, color: colours.text },
}));
