import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { SLOT_PLURALS } from '@almirah/core/catalogue';
import { isOwned, type Occasion, type Slot } from '@almirah/core/schemas';
import { DRESSING_ORDER, idsOf, slotOf } from '@almirah/core/wardrobe/pieces';
import { partnersOf } from '@almirah/core/wardrobe/stylist';

import { AddTile, TextTabs } from '../../../../components';
import { useGarments, useStylist } from '../../../../shared/looks';
import { space } from '../../../../theme';
import type { Board } from '../../hooks/useBoard';
import { RankedRail } from '../RankedRail';

interface Props {
  board: Board;
  /** Null shows the garments of no known type. */
  slot: Slot | null;
  occasion: Occasion | undefined;
  onSlot: (slot: Slot | null) => void;
  onToggle: (itemId: string) => void;
}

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
      <RankedRail
        key={slot}
        pieces={ranked}
        chosenIds={board.itemIds}
        onPress={onToggle}
        empty={
          <AddTile
            label={lacking}
            caption={lacking}
            onPress={() => navigation.navigate('AddMany', { kind: 'garments' })}
            style={styles.add}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: 10, marginTop: -space.sm, marginBottom: space.xs - space.xl },
  add: { flexGrow: 1 },
});
