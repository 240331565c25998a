import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';

import { SLOT_PLURALS } from '@almirah/core/garments';
import { isOwned, type Occasion, type Slot } from '@almirah/core/schemas';
import {
  DRESSING_ORDER,
  idsOf,
  partnersOf,
  slotOf,
} from '@almirah/core/stylist';

import { AddTile, TextTabs } from '../../../../components';
import { space } from '../../../../theme';
import type { Board } from '../../hooks/useBoard';
import { useGarments, useStylist } from '../../hooks/useStylist';
import { RankedTile } from '../RankedTile';

interface Props {
  board: Board;
  /** Null shows the garments of no known type. */
  slot: Slot | null;
  occasion: Occasion | undefined;
  onSlot: (slot: Slot | null) => void;
  onToggle: (itemId: string) => void;
}

const TILE_WIDTH = { usual: 96, short: 84 };
const SHORT_WINDOW = 700;
const CAPTION_HEIGHT = 28;

/** The closet by slot, with the best match for the canvas first. */
export function Tray({
  board,
  slot,
  occasion,
  onSlot,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const stylist = useStylist();
  const garments = useGarments();
  const { height, fontScale } = useWindowDimensions();
  const width = height < SHORT_WINDOW ? TILE_WIDTH.short : TILE_WIDTH.usual;
  // As text, so that trying one top after another does not rank the tops again.
  const partners = idsOf(partnersOf(slot, board.pieces)).join();
  const ranked = useMemo(
    () => stylist.rank(slot, partners.split(','), { occasion }),
    [stylist, slot, partners, occasion],
  );
  const hasUntyped = useMemo(
    () => garments.some(it => isOwned(it) && !slotOf(it)),
    [garments],
  );
  const tabs = [...DRESSING_ORDER, ...(hasUntyped ? [null] : [])].map(it => ({
    value: it ?? ('other' as const),
    label: it ? SLOT_PLURALS[it] : 'Other',
    done: board.pieces.some(piece => slotOf(piece) === it),
  }));
  const lacking = `No ${slot ? SLOT_PLURALS[slot].toLowerCase() : 'others'} yet. Add clothes`;

  return (
    <View style={styles.tray}>
      <TextTabs
        label="Kind of piece"
        options={tabs}
        value={slot ?? 'other'}
        onChange={tab => onSlot(tab === 'other' ? null : tab)}
      />
      <View
        style={[styles.rail, { height: width + CAPTION_HEIGHT * fontScale }]}
      >
        {ranked.length > 0 ? (
          <FlashList
            key={slot}
            horizontal
            data={ranked}
            drawDistance={width}
            keyExtractor={({ itemId }) => itemId}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <RankedTile
                  {...item}
                  width={width}
                  chosen={board.itemIds.includes(item.itemId)}
                  onPress={onToggle}
                />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        ) : (
          <AddTile
            label={lacking}
            caption={lacking}
            onPress={() => navigation.navigate('AddMany', { kind: 'garments' })}
            style={styles.add}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 10, marginTop: -space.sm, marginBottom: space.xs - space.xl },
  rail: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.md },
  cell: { paddingHorizontal: space.xs },
  add: { flex: 1, marginHorizontal: space.lg },
});
