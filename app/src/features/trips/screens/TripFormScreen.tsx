import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';

import { addDays, type Day, daysBetween } from '@almirah/core/basics/dates';
import { WEATHER_LABELS } from '@almirah/core/catalogue';
import {
  itemListSchema,
  MAX_TRIP_DAYS,
  TRIP_LENGTH,
  WEATHERS,
} from '@almirah/core/schemas';
import { isTrip } from '@almirah/core/wardrobe/trips';

import {
  Card,
  DateField,
  ModalScreen,
  SegmentedControl,
  SwitchRow,
  TextField,
} from '../../../components';
import { useRow } from '../../../hooks';
import { space } from '../../../theme';
import { DayFields } from '../components/DayFields';
import { useTripForm } from '../hooks/useTripForm';

/** With an `id` it edits that trip. A new one starts with `itemIds` on its list. */
type Props = StaticScreenProps<{ id?: string; itemIds?: string[] }>;

const WEATHER_OPTIONS = WEATHERS.map(value => ({
  value,
  label: WEATHER_LABELS[value],
}));

export function TripFormScreen({ route }: Props): ReactElement {
  const list = useRow('lists', route.params.id);
  const trip = isTrip(list) ? list : undefined;
  const form = useTripForm(trip, route.params.itemIds);
  const { values, setFieldValue } = form;
  const { date, occasions } = values;
  const [lengthError, setLengthError] = useState<string | null>(null);

  function endOn(day: Day): void {
    const length = daysBetween(date, day) + 1;
    const error =
      length < 1
        ? 'The last day cannot come before the first'
        : length > MAX_TRIP_DAYS
          ? TRIP_LENGTH
          : null;
    setLengthError(error);
    if (error) return;
    setFieldValue(
      'occasions',
      Array.from({ length }, (_, at) => occasions[at] ?? 'casual'),
    );
  }

  return (
    <ModalScreen
      title={trip ? 'Edit trip' : 'Pack for a trip'}
      dirty={form.dirty}
      confirm={{
        label: trip ? 'Save' : 'Pack',
        busy: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <Card>
        <TextField
          label="Where to"
          placeholder="Optional"
          autoCapitalize="words"
          maxLength={itemListSchema.shape.title.maxLength ?? undefined}
          value={values.title}
          onChangeText={form.handleChange('title')}
        />
        <DateField
          label="First day"
          value={date}
          onChange={day => {
            setLengthError(null);
            setFieldValue('date', day);
          }}
        />
        <DateField
          label="Last day"
          value={addDays(date, occasions.length - 1)}
          error={lengthError}
          onChange={day => day && endOn(day)}
        />
      </Card>
      <Card label="Weather there">
        <View style={styles.weather}>
          <SegmentedControl
            label="Weather"
            options={WEATHER_OPTIONS}
            value={values.weather}
            onChange={weather => setFieldValue('weather', weather)}
          />
        </View>
        <SwitchRow
          label="Rain likely"
          value={values.rain}
          onChange={rain => setFieldValue('rain', rain)}
        />
      </Card>
      <DayFields
        date={date}
        occasions={occasions}
        onChange={next => setFieldValue('occasions', next)}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  weather: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
