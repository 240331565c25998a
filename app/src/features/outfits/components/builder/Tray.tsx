import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { isOwned } from '@almirah/core/schemas';
import {
  idsOf,
  type Rail,
  RAIL_LABELS,
  railOf,
  RAILS,
} from '@almirah/core/wardrobe/pieces';
import type { Conditions } from '@almirah/core/wardrobe/stylist';

import { AddTile, TextTabs } from '../../../../components';
import { useGarments, useStylist } from '../../../../shared/looks';
import { space } from '../../../../theme';
import type { Board } from '../../hooks/useBoard';
import { RankedRail } from '../RankedRail';

interface Props {
  board: Board;
  /** Null shows the garments of no known type. */
  rail: Rail | null;
  conditions: Conditions;
  onRail: (rail: Rail | null) => void;
  onToggle: (itemId: string) => void;
}

/** The closet by rail, with the best match for the canvas first. */
export function Tray({
  board,
  rail,
  conditions,
  onRail,
  onToggle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const stylist = useStylist();
  const garments = useGarments();
  // As text, so that trying one top after another does not rank the tops again.
  const partners = idsOf(board.pieces.filter(it => railOf(it) !== rail)).join();
  const ranked = useMemo(
    () => stylist.rank(rail, partners.split(','), conditions),
    [stylist, rail, partners, conditions],
  );
  const hasUntyped = useMemo(
    () => garments.some(it => isOwned(it) && !railOf(it)),
    [garments],
  );
  const tabs = [...RAILS, ...(hasUntyped ? [null] : [])].map(it => ({
    value: it ?? ('other' as const),
    label: it ? RAIL_LABELS[it].many : 'Other',
    done: board.pieces.some(piece => railOf(piece) === it),
  }));
  const lacking = `No ${rail ? RAIL_LABELS[rail].many.toLowerCase() : 'others'} yet. Add clothes`;

  return (
    <View style={styles.tray}>
      <TextTabs
        label="Kind of piece"
        options={tabs}
        value={rail ?? 'other'}
        onChange={tab => onRail(tab === 'other' ? null : tab)}
      />
      <RankedRail
        key={rail}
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
