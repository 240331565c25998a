import { type ReactElement, type RefObject, useRef, useState } from 'react';
import {
  ActivityIndicator,
  type LayoutChangeEvent,
  type ScrollView,
  View,
} from 'react-native';

import { Banner, Button, Text } from '../../../components';
import { useOnline } from '../../../hooks';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import type { Conversation } from '../hooks/useConversation';

import { Answer } from './Answer';
import { QuestionChips } from './QuestionChips';

interface Props {
  conversation: Conversation;
  scrollRef: RefObject<ScrollView | null>;
}

const PAGE = 6;

export function Thread({ conversation, scrollRef }: Props): ReactElement {
  const styles = useStyles();
  const { exchanges, thinking } = conversation;
  const [hidden, setHidden] = useState(exchanges.length - PAGE);
  const from = Math.max(0, Math.min(hidden, exchanges.length - PAGE));
  const last = exchanges.at(-1);

  // A long answer is read from its question down, so the end is not the target.
  const stage = `${last?.id} ${last?.answer?.id} ${thinking}`;
  const revealed = useRef<string>(null);
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (revealed.current === stage) return;
    const target = { y: layout.y - space.xs, animated: !!revealed.current };
    revealed.current = stage;
    requestAnimationFrame(() => scrollRef.current?.scrollTo(target));
  }

  return (
    <>
      {from > 0 && (
        <Button
          label="Show earlier"
          variant="plain"
          size="small"
          onPress={() => setHidden(from - PAGE)}
        />
      )}
      {exchanges.slice(from).map(({ id, question, answer }) => (
        <View
          key={id}
          aria-live={id === last?.id ? 'polite' : undefined}
          onLayout={id === last?.id ? reveal : undefined}
          style={styles.exchange}
        >
          {question && (
            <View style={styles.question}>
              <Text selectable tone="onAccent">
                {question.text}
              </Text>
            </View>
          )}
          {answer && <Answer message={answer} />}
          {answer && id === last?.id && (
            <QuestionChips
              label="Ask next"
              questions={answer.suggestions}
              onAsk={conversation.ask}
            />
          )}
          {!answer && question && id === last?.id && (
            <Awaited conversation={conversation} question={question.text} />
          )}
        </View>
      ))}
    </>
  );
}

function Awaited({
  conversation: { thinking, failure, askAgain },
  question,
}: Pick<Props, 'conversation'> & { question: string }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const online = useOnline();
  if (thinking) {
    return (
      <View style={styles.thinking}>
        <ActivityIndicator aria-hidden color={colours.accent} />
        <Text variant="callout" tone="secondary">
          Looking through your things…
        </Text>
      </View>
    );
  }
  return (
    <Banner
      tone={failure ? 'error' : 'info'}
      message={failure ?? 'This was not answered.'}
      action={{
        label: 'Send again',
        disabled: !online,
        onPress: () => askAgain(question),
      }}
    />
  );
}

const BUBBLE_RADIUS = 20;

const useStyles = makeStyles(({ colours }) => ({
  exchange: { gap: space.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: BUBBLE_RADIUS,
    borderBottomRightRadius: space.xs,
    backgroundColor: colours.accent,
  },
  thinking: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
}));
