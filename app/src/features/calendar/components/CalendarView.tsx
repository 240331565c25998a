import { type ReactElement, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { pick } from 'es-toolkit/object';

import {
  addMonths,
  type Day,
  formatDay,
  monthOf,
  startOfMonth,
} from '@almirah/core/basics/dates';
import { calendarMonth } from '@almirah/core/wardrobe/calendar';
import { idsOf } from '@almirah/core/wardrobe/pieces';

import { Heading, IconButton, listContent, Stack } from '../../../components';
import { useRows, useToday, useUseDays } from '../../../hooks';
import { useGarments } from '../../../shared/looks';
import { BAR_TEXT_SCALE, space, TextLimit } from '../../../theme';

import { DayLooks } from './DayLooks';
import { MonthGrid } from './MonthGrid';

export function CalendarView(): ReactElement {
  const today = useToday();
  const entries = useRows('calendarEntries');
  const garments = useGarments();
  const useDays = useUseDays();
  const scroller = useRef<ScrollView>(null);
  const [day, setDay] = useState(today);
  const first = startOfMonth(day);
  const { weeks, worn, planned } = useMemo(
    () => calendarMonth(first, entries, pick(useDays, idsOf(garments))),
    [first, entries, useDays, garments],
  );
  const selected = weeks.flat().find(it => it?.day === day)!;

  const turn = (months: number): void => {
    const next = addMonths(first, months);
    setDay(monthOf(next) === monthOf(today) ? today : next);
  };
  // On a short phone the chosen day's looks start below the fold.
  const choose = (chosen: Day): void => {
    setDay(chosen);
    requestAnimationFrame(() => scroller.current?.scrollToEnd());
  };

  return (
    <>
      <View style={styles.month}>
        <TextLimit value={BAR_TEXT_SCALE}>
          <Heading
            title={formatDay(first, 'longMonthYear')}
            detail={[
              worn > 0 && `${worn} worn`,
              planned > 0 && `${planned} planned`,
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <Stack row style={styles.arrows}>
                <IconButton
                  repeats
                  icon="chevron-left"
                  variant="plain"
                  label="Previous month"
                  onPress={() => turn(-1)}
                />
                <IconButton
                  repeats
                  icon="chevron-right"
                  variant="plain"
                  label="Next month"
                  onPress={() => turn(1)}
                />
              </Stack>
            }
          />
        </TextLimit>
      </View>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <MonthGrid
          weeks={weeks}
          today={today}
          selected={day}
          onSelect={choose}
        />
        <DayLooks {...selected} today={today} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...listContent,
    paddingTop: 0,
    paddingBottom: space.lg,
    gap: space.xs,
  },
  month: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  arrows: { marginRight: -space.md },
});
