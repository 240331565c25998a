import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countBy, partition, sortBy } from 'es-toolkit/array';

import { plural } from '@almirah/core/basics/text';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import type { Contents, Line } from '@almirah/core/belongings/lists';
import { isGarment } from '@almirah/core/schemas';
import { railOf, RAILS } from '@almirah/core/wardrobe/pieces';

import {
  Button,
  Card,
  CardCell,
  EmptyState,
  Heading,
  IconButton,
  listContent,
  LongList,
  Row,
  Text,
} from '../../../components';
import { ItemChooser } from '../../../shared/items';
import { ItemPicture, THUMBNAIL_SIDE } from '../../../shared/pictures';
import { space } from '../../../theme';
import { PackingProgress, useListActions } from '../../lists';

interface Props {
  contents: Contents;
}

interface Cell {
  line: Line;
  /** Set on the first line of a group. */
  heading: string | null;
  isLast: boolean;
}

function railOrder({ item }: Line): number {
  const rail = item && isGarment(item) && railOf(item);
  return rail ? RAILS.indexOf(rail) : RAILS.length;
}

function cellsOf(heading: string, lines: Line[]): Cell[] {
  return sortBy(lines, [railOrder]).map((line, at) => ({
    line,
    heading: at === 0 ? heading : null,
    isLast: at === lines.length - 1,
  }));
}

export function PackingList({ contents }: Props): ReactElement {
  const { list, lines } = contents;
  const looksWith = countBy(
    list.looks.flatMap(look => look.itemIds),
    id => id,
  );
  const [worn, others] = partition(lines, line => line.itemId in looksWith);
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="bag-suitcase-outline"
        title="Nothing to pack yet"
        message="The pieces of your looks come here, with anything else that you add."
      />
    );
  }
  return (
    <LongList
      data={[
        ...cellsOf('For the looks', worn),
        ...cellsOf('Also taking', others),
      ]}
      keyExtractor={({ line }) => line.itemId}
      contentContainerStyle={listContent}
      ListHeaderComponent={
        <Card padded>
          <PackingProgress contents={contents} />
        </Card>
      }
      ListFooterComponent={
        <Text variant="footnote" tone="secondary" style={styles.reminder}>
          Looks leave out underwear, socks and sleepwear.
        </Text>
      }
      renderItem={({ item: { line, heading, isLast } }) => (
        <>
          {heading && (
            <View style={styles.heading}>
              <Heading label={heading} />
            </View>
          )}
          <CardCell first={heading !== null} last={isLast}>
            <PackingRow
              contents={contents}
              line={line}
              looks={looksWith[line.itemId]}
            />
          </CardCell>
        </>
      )}
    />
  );
}

function PackingRow({
  contents,
  line,
  looks,
}: Props & { line: Line; looks?: number }): ReactElement {
  const { setPacked, takeOff } = useListActions(contents);
  const { item, name, packed, room, place, status } = line;
  const away = item?.clothing?.inLaundry
    ? 'In the laundry'
    : status === 'lent' && STATUS_LABELS.lent;
  const facts = [looks && plural(looks, 'look'), room, place]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      title={name}
      subtitle={away ? <Text tone="warning">{away}</Text> : facts}
      leading={item && <ItemPicture item={item} side={THUMBNAIL_SIDE} />}
      checked={packed}
      accessory={
        !looks && (
          <IconButton
            icon="close"
            variant="quiet"
            label={`Take ${name} off the list`}
            onPress={() => takeOff([line])}
          />
        )
      }
      onPress={() => setPacked([line], !packed)}
    />
  );
}

export function AddThingsButton({ contents }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const { add } = useListActions(contents);
  return (
    <>
      <Button
        label="Add anything else"
        icon="plus"
        variant="tinted"
        onPress={() => setChoosing(true)}
      />
      <ItemChooser
        visible={choosing}
        title="Take along"
        excludeIds={contents.list.entries.map(entry => entry.itemId)}
        onChoose={itemIds => add(itemIds, null)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg, marginBottom: space.sm },
  reminder: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
