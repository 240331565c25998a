import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { type Day, formatDay } from '@almirah/core/basics/dates';
import type {
  CalendarDay,
  CalendarMonth,
} from '@almirah/core/wardrobe/calendar';

import { Choice, Icon, Text } from '../../../components';
import { Collage } from '../../../shared/looks';
import {
  BAR_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  TOUCH,
} from '../../../theme';
import { useLookWarning } from '../hooks/useLookWarning';

interface Props {
  today: Day;
  selected: Day;
  onSelect: (day: Day) => void;
}

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const PADDING = space.xs;
/** A narrower screen gives up its margins, so that each day is a full target. */
const ROOM_FOR_MARGINS = WEEKDAYS.length * TOUCH + 2 * (PADDING + space.lg);
const LOOK_HEIGHT = 52;

export function MonthGrid({
  weeks,
  ...cell
}: Props & Pick<CalendarMonth, 'weeks'>): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.month, width < ROOM_FOR_MARGINS && styles.edgeToEdge]}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((initial, place) => (
          <Text
            key={place}
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, place) =>
            day ? (
              <DayCell key={place} {...day} {...cell} />
            ) : (
              <View key={place} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day,
  entries: [look],
  alsoWorn,
  state,
  today,
  selected,
  onSelect,
}: CalendarDay & Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isToday = day === today;
  const planned = state === 'planned';
  const warning = useLookWarning(planned ? look : undefined);
  const tone = state ? 'text' : 'secondary';

  return (
    <Choice
      label={[formatDay(day, 'longDate'), isToday && 'today', state, warning]
        .filter(Boolean)
        .join(', ')}
      selected={day === selected}
      onPress={() => onSelect(day)}
      style={[styles.cell, state === 'worn' && styles.worn]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <Text
          variant="caption"
          weight="semibold"
          tone={isToday ? 'onAccent' : tone}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
      <View style={styles.look}>
        {state && (
          <Collage
            shape="column"
            itemIds={look?.itemIds ?? alsoWorn}
            width={Math.floor(width / 10)}
            height={LOOK_HEIGHT}
          />
        )}
        {!state && (isToday || day === selected) && (
          <Icon name="plus" tone="accent" />
        )}
      </View>
      {warning && (
        <View style={styles.mark}>
          <Icon name="alert-circle" tone="warning" size={14} />
        </View>
      )}
      {(planned || day === selected) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            day === selected ? styles.selected : styles.planned,
          ]}
        />
      )}
    </Choice>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  month: {
    padding: PADDING,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  edgeToEdge: { marginHorizontal: -space.lg, borderRadius: 0 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: space.xs },
  // The gutter is a border, which takes touches as a gap would not.
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 1,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: colours.card,
    borderRadius: radius.sm + 1,
  },
  worn: { backgroundColor: colours.canvas },
  date: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colours.accent },
  look: { height: LOOK_HEIGHT, justifyContent: 'center' },
  mark: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
  planned: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    borderRadius: radius.sm,
  },
  selected: {
    borderWidth: 2,
    borderColor: colours.accent,
    borderRadius: radius.sm,
  },
}));
