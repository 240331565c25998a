import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { plural } from '@almirah/core/basics/text';
import { SEASON_LABELS, SLOT_PLURALS } from '@almirah/core/catalogue';
import { type Garment, SEASONS } from '@almirah/core/schemas';
import {
  CLOSET_SORT_LABELS,
  type ClosetFilter,
  type ClosetSort,
} from '@almirah/core/wardrobe/closet';
import { DRESSING_ORDER } from '@almirah/core/wardrobe/pieces';

import {
  type Action,
  Chip,
  ChipDivider,
  FilterRow,
  Icon,
  IconButton,
  Menu,
  SearchField,
  Text,
  Touchable,
} from '../../../components';
import { BAR_TEXT_SCALE, space, TOUCH } from '../../../theme';
import type { ClosetQuery } from '../hooks/useClosetQuery';

import { ColourChoices } from './ColourChoices';

interface Refining {
  closet: readonly Garment[];
  query: ClosetQuery;
  refine: (change: Partial<ClosetQuery>) => void;
}

const NO_FILTER: Record<keyof ClosetFilter, undefined> = {
  slot: undefined,
  colour: undefined,
  season: undefined,
  inLaundry: undefined,
};

export function ClosetFilters({
  count,
  actions,
  closet,
  query,
  refine,
}: Refining & { count: number; actions: Action[] }): ReactElement {
  const { slot, colour, season, inLaundry } = query;
  const pieces = plural(count, 'piece');
  const sorts = Object.entries(CLOSET_SORT_LABELS).map(
    ([sort, label]): Action => ({
      label,
      checked: sort === query.sort,
      onPress: () => refine({ sort: sort as ClosetSort }),
    }),
  );

  return (
    <View style={styles.filters}>
      {query.text !== undefined && (
        <SearchField
          autoFocus
          placeholder="Search the closet"
          value={query.text}
          onChangeText={text => refine({ text })}
          action={{
            label: 'Close search',
            icon: 'chevron-up',
            onPress: () => refine({ text: undefined }),
          }}
        />
      )}
      <KindChips {...{ closet, refine, slot, colour, season, inLaundry }} />
      <View style={styles.line}>
        <ColourChoices closet={closet} value={colour} onChange={refine} />
        {query.text === undefined && (
          <IconButton
            icon="magnify"
            variant="plain"
            label="Search"
            onPress={() => refine({ text: '' })}
          />
        )}
        <Menu actions={[...sorts, ...actions]}>
          {open => (
            <Touchable
              label={`${pieces}, sort and select`}
              onPress={open}
              style={styles.count}
            >
              <Text
                variant="callout"
                tone="accent"
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {pieces}
              </Text>
              <Icon name="chevron-down" size={18} tone="accent" />
            </Touchable>
          )}
        </Menu>
      </View>
    </View>
  );
}

const KindChips = memo(function KindChips({
  closet,
  refine,
  slot,
  colour,
  season,
  inLaundry,
}: Omit<Refining, 'query'> & ClosetFilter): ReactElement {
  const seasons = SEASONS.map((each): Action => {
    const value = each === 'all' ? undefined : each;
    return {
      label: value ? SEASON_LABELS[value] : 'Any season',
      checked: value === season,
      onPress: () => refine({ season: value }),
    };
  });
  return (
    <FilterRow
      count={[slot, colour, season, inLaundry].filter(Boolean).length}
      onClear={() => refine(NO_FILTER)}
    >
      <Chip
        label="All"
        selected={!slot}
        onPress={() => refine({ slot: undefined })}
      />
      {DRESSING_ORDER.map(each => (
        <Chip
          key={each}
          label={SLOT_PLURALS[each]}
          selected={each === slot}
          onPress={() => refine({ slot: each === slot ? undefined : each })}
        />
      ))}
      <ChipDivider />
      <Menu actions={seasons}>
        {open => (
          <Chip
            dropdown
            label={season ? SEASON_LABELS[season] : 'Season'}
            selected={Boolean(season)}
            onPress={open}
          />
        )}
      </Menu>
      {(inLaundry || closet.some(({ clothing }) => clothing.inLaundry)) && (
        <Chip
          label="In the laundry"
          selected={Boolean(inLaundry)}
          onPress={() => refine({ inLaundry: !inLaundry })}
        />
      )}
    </FilterRow>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.lg,
  },
  count: {
    paddingLeft: space.xs,
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
