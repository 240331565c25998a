import { ScrollView, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { ChatMessage } from '@almirah/core/schemas';

import { SuggestionCard } from '../../../shared/looks';
import { space } from '../../../theme';

/** Narrow enough that a third card shows at the edge of most phones. */
const CARD_WIDTH = 160;

export function LookStrip({ looks }: Pick<ChatMessage, 'looks'>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Looks"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {looks.map(({ occasion, ...look }, at) => (
        <SuggestionCard
          key={at}
          look={look}
          occasion={occasion}
          width={CARD_WIDTH}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg, marginTop: space.xs },
  cards: { paddingHorizontal: space.lg, gap: space.sm },
});
