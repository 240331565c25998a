import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { localDay, relativeDay } from '@almirah/core/basics/dates';
import type {
  AiSource,
  ChatMessage,
  Item,
  ItemNote,
} from '@almirah/core/schemas';

import { ActionRow, Card, Stack, Text } from '../../../components';
import { useMoney, useRowsById, useToday } from '../../../hooks';
import { ItemRow } from '../../../shared/items';
import { space } from '../../../theme';

import { LookStrip } from './LookStrip';
import { NextStepRow } from './NextStepRow';

const SOURCES: Record<AiSource, string> = {
  'built-in': 'Worked out from your records',
  model: 'Written by an AI model',
  'stand-in': 'Written by a stand-in for a model',
};
const FIRST_ROWS = 3;
const MORE_ROWS = 10;
const AMOUNT = /([$£€₹¥]\d(?:[\d.,]*\d)?|\d[\d.,]*\s€)/;

function LinkedItem({
  item,
  note,
}: {
  item: Item;
  note?: ItemNote;
}): ReactElement {
  const money = useMoney(note?.currency ?? item.currency);
  const noted = note && {
    caption: note.caption,
    value:
      note.amountMinor === null
        ? null
        : money(note.amountMinor, note.amountLabel ? 'trim' : 'exact'),
    valueCaption: note.amountLabel,
  };
  return <ItemRow item={item} {...noted} />;
}

export const Answer = memo(function Answer({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const { text, itemRefs, itemNotes, moreRefs, nextSteps, looks, source, at } =
    message;
  const byId = useRowsById('items');
  const today = useToday();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const itemsOf = (ids: string[]): Item[] => ids.flatMap(id => byId[id] ?? []);
  // The pieces of a look are shown in its picture.
  const items = itemsOf(
    looks.length > 0 ? itemNotes.map(note => note.itemId) : itemRefs,
  );
  // One more item takes no more room than the row that would offer it.
  const shown = items.length > limit + 1 ? items.slice(0, limit) : items;
  const more = items.length - shown.length;
  const day = localDay(at);

  return (
    <Stack gap="xs">
      <Card>
        <Text selectable style={styles.words}>
          {text.split(AMOUNT).map((part, index) =>
            index % 2 ? (
              <Text key={index} weight="bold">
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
        {shown.map(item => (
          <LinkedItem
            key={item.id}
            item={item}
            note={itemNotes.find(note => note.itemId === item.id)}
          />
        ))}
        {more > 0 && (
          <ActionRow
            icon="chevron-down"
            label={more > MORE_ROWS ? 'Show more' : `Show ${more} more`}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        )}
        {nextSteps.map(step => (
          <NextStepRow
            key={step}
            step={step}
            items={[...items, ...itemsOf(moreRefs)]}
          />
        ))}
      </Card>
      {looks.length > 0 && <LookStrip looks={looks} />}
      {source && (
        <Text variant="footnote" tone="secondary" style={styles.source}>
          {SOURCES[source]}
          {day < today && ` ${relativeDay(day, today)}`}
        </Text>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
  source: { paddingHorizontal: space.lg },
});
