import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import {
  CLOSET_SORT_LABELS,
  type ClosetSort,
  paletteOf,
} from '@almirah/core/closet';
import {
  COLOUR_LABELS,
  SEASON_LABELS,
  SLOT_PLURALS,
} from '@almirah/core/garments';
import { type Garment, SEASONS } from '@almirah/core/schemas';
import { DRESSING_ORDER } from '@almirah/core/stylist';
import { plural } from '@almirah/core/text';

import {
  type Action,
  Chip,
  ChipDivider,
  ChipRow,
  Choice,
  Icon,
  IconButton,
  Menu,
  SearchField,
  Text,
  Touchable,
} from '../../../components';
import {
  BAR_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  TOUCH,
  useTheme,
} from '../../../theme';
import type { ClosetQuery } from '../hooks/useClosetQuery';

import { ColourDot } from './ColourDot';

interface Refining {
  closet: readonly Garment[];
  query: ClosetQuery;
  refine: (change: Partial<ClosetQuery>) => void;
}

const FADE = 32;

export function ClosetFilters({
  count,
  actions,
  ...refining
}: Refining & { count: number; actions: Action[] }): ReactElement {
  const styles = useStyles();
  const { query, refine } = refining;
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
      <KindChips {...refining} />
      <View style={styles.line}>
        <ColourChoices {...refining} />
        <Fade />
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

function KindChips({
  closet,
  query: { slot, season, inLaundry },
  refine,
}: Refining): ReactElement {
  const seasons = SEASONS.map((each): Action => {
    const value = each === 'all' ? undefined : each;
    return {
      label: value ? SEASON_LABELS[value] : 'Any season',
      checked: value === season,
      onPress: () => refine({ season: value }),
    };
  });
  return (
    <ChipRow label="Filters">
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
    </ChipRow>
  );
}

function ColourChoices({ closet, query, refine }: Refining): ReactElement {
  const styles = useStyles();
  const palette = useMemo(() => paletteOf(closet), [closet]);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Colours"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.colours}
      contentContainerStyle={styles.dots}
    >
      {palette.map(({ colour }) => {
        const selected = colour === query.colour;
        return (
          <Choice
            key={colour}
            label={COLOUR_LABELS[colour]}
            selected={selected}
            onPress={() => refine({ colour: selected ? undefined : colour })}
            style={styles.target}
          >
            <View style={[styles.ring, selected && styles.selected]}>
              <ColourDot colour={colour} side={28} />
            </View>
          </Choice>
        );
      })}
    </ScrollView>
  );
}

/** Dissolves the end of the colours, to show that they scroll on. */
function Fade(): ReactElement {
  const styles = useStyles();
  const { page } = useTheme().colours;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width={FADE} height={TOUCH}>
        <Defs>
          <LinearGradient id="closet-fade">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={1} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE} height={TOUCH} fill="url(#closet-fade)" />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  filters: { paddingHorizontal: space.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.lg,
  },
  colours: { flex: 1 },
  dots: { paddingLeft: 10, paddingRight: FADE },
  count: {
    paddingLeft: space.xs,
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fade: { marginLeft: -FADE, pointerEvents: 'none' },
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent },
}));
