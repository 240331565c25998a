import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement } from 'react';

import { addDays, type Day, formatDay } from '@almirah/core/basics/dates';
import type { Occasion } from '@almirah/core/schemas';
import { workingWeekdays } from '@almirah/core/wardrobe/trips';

import { Card, Divider, Stack, Text } from '../../../components';
import { space } from '../../../theme';

import { OccasionControl } from './OccasionControl';

interface Props {
  date: Day;
  occasions: Occasion[];
  onChange: (occasions: Occasion[]) => unknown;
}

const WIDTHS = { day: 52, control: 200 };

export function DayFields({ date, occasions, onChange }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const work = {
    label: 'Work trip',
    onPress: () => onChange(workingWeekdays(date, occasions)),
  };
  return (
    <Card label="What each day is for" action={work}>
      {occasions.map((occasion, at) => {
        const day = addDays(date, at);
        return (
          <View key={at}>
            <Divider inset />
            <Stack row wrap align="center" style={styles.row}>
              <Text
                variant="callout"
                style={{ minWidth: WIDTHS.day * fontScale }}
              >
                {formatDay(day, 'weekdayDay')}
              </Text>
              <View style={styles.control}>
                <OccasionControl
                  label={formatDay(day, 'longDate')}
                  value={occasion}
                  onChange={next =>
                    onChange(occasions.map((it, n) => (n === at ? next : it)))
                  }
                />
              </View>
            </Stack>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 3,
    columnGap: space.sm,
  },
  control: { flexGrow: 1, flexBasis: WIDTHS.control },
});
