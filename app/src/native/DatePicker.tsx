import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import { atLocalTime, type Day, localDay } from '@almirah/core/basics/dates';

import { Sheet, Stack } from '../components';
import type { DatePickerProps } from '../services';
import { useTheme } from '../theme';

/** Noon exists on every day, also where the clocks change at midnight. */
const dateOf = (day: Day): Date => atLocalTime(day, 12);

function rangeOf({ earliest, latest }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: earliest ? dateOf(earliest) : undefined,
    maximumDate: latest ? dateOf(latest) : undefined,
  };
}

function CalendarSheet(props: DatePickerProps): ReactElement {
  const { colours, dark } = useTheme();
  const [day, setDay] = useState(props.value);
  return (
    <Sheet
      visible
      title={props.title}
      onClose={props.onCancel}
      confirm={{ label: 'Done', onPress: () => props.onPick(day) }}
    >
      <Stack align="center">
        <DateTimePicker
          mode="date"
          display="inline"
          value={dateOf(day)}
          {...rangeOf(props)}
          accentColor={colours.accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDay(localDay(date))}
        />
      </Stack>
    </Sheet>
  );
}

/** Opened once: the library's component would reset the dialog at every render. */
function SystemDialog(props: DatePickerProps): null {
  const pick = useEffectEvent((date: Date) => props.onPick(localDay(date)));
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOf(props.value),
      ...rangeOf(props),
      onValueChange: (_event, date) => pick(date),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? CalendarSheet : SystemDialog;
