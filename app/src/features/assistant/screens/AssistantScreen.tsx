import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { CHIPS } from '@almirah/core/assistant';

import {
  Chip,
  ChipRow,
  IconButton,
  TabScreen,
  useConfirm,
} from '../../../components';
import { useOnline } from '../../../hooks';
import { Composer } from '../components/Composer';
import { Thread } from '../components/Thread';
import { Welcome } from '../components/Welcome';
import { useConversation } from '../hooks/useConversation';

export function AssistantScreen(): ReactElement {
  const conversation = useConversation();
  const { exchanges, thinking, ask } = conversation;
  const online = useOnline();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const started = exchanges.length > 0;

  async function startAgain(): Promise<void> {
    const confirmed = await confirm({
      title: 'Start a new chat?',
      message: 'This conversation will be deleted.',
      action: 'New chat',
      destructive: true,
    });
    if (confirmed) await conversation.clear();
  }

  const chips = (
    <ChipRow label="Suggested questions">
      {CHIPS.map(chip => (
        <Chip
          key={chip}
          tinted
          label={chip}
          disabled={thinking}
          onPress={() => ask(chip)}
        />
      ))}
    </ChipRow>
  );

  return (
    <TabScreen
      title="Assistant"
      scrollRef={scrollRef}
      actions={
        started && (
          <IconButton
            icon="square-edit-outline"
            label="New chat"
            onPress={startAgain}
          />
        )
      }
      footer={
        <Composer conversation={conversation} online={online}>
          {started && online && chips}
        </Composer>
      }
    >
      {started ? (
        <Thread conversation={conversation} scrollRef={scrollRef} />
      ) : (
        <Welcome disabled={!online} onAsk={ask} />
      )}
    </TabScreen>
  );
}
