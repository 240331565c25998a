import { type ReactElement, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { maxBy } from 'es-toolkit/array';
import { useFormik } from 'formik';

import { formatDay } from '@almirah/core/basics/dates';
import { plural } from '@almirah/core/basics/text';
import { LIST_TYPE_LABELS } from '@almirah/core/belongings/lists';
import { create, diff } from '@almirah/core/records';
import { isOwned, itemListSchema, type ListType } from '@almirah/core/schemas';

import {
  Card,
  DateField,
  ModalScreen,
  SwitchRow,
  TextField,
} from '../../../components';
import { useRow, useRows, useSave, useToday } from '../../../hooks';
import { PolicyFields } from '../components/PolicyFields';
import { LIST_LOOKS } from '../listTypes';

/** With an `id` it edits that list. A new one starts with `itemIds` on it. */
type Props = StaticScreenProps<{
  type: ListType;
  id?: string;
  itemIds?: string[];
}>;

const MAX_LENGTH = itemListSchema.shape.title.maxLength ?? undefined;

export function ListFormScreen({ route }: Props): ReactElement {
  const { type, id, itemIds } = route.params;
  const navigation = useNavigation();
  const save = useSave();
  const today = useToday();
  // As it was when opened, so that only what is changed here is saved.
  const [list] = useState(useRow('lists', id));
  const owned = useRows('items').filter(isOwned);
  const lastInsured = maxBy(
    useRows('lists').filter(other => other.type === type && other.policy),
    other => Date.parse(other.createdAt),
  );
  const { word, purpose } = LIST_LOOKS[type];
  const usualTitle = `${word}, ${formatDay(today, 'longMonthYear')}`;
  const startsEmpty = !list && !itemIds && owned.length > 0;

  const form = useFormik({
    initialValues: {
      title: list?.title ?? '',
      recipient: list?.recipient ?? '',
      date: list?.date ?? null,
      policy: (list ?? lastInsured)?.policy ?? null,
      everything: startsEmpty && type === 'report',
    },
    async onSubmit({ title, recipient, date, policy, everything }) {
      const fields = {
        title: title.trim() || usualTitle,
        recipient: recipient.trim() || null,
        date,
        policy,
      };
      if (list) {
        const change = diff('lists', list, fields);
        if (await save(change ? [change] : [])) navigation.goBack();
        return;
      }
      const ids = everything ? owned.map(item => item.id) : (itemIds ?? []);
      const entries = ids.map(itemId => ({ itemId }));
      const made = create('lists', { ...fields, type, entries });
      if (await save([made]))
        navigation.navigate('ListDetail', { id: made.id });
    },
  });
  const { values, handleChange, setFieldValue } = form;

  return (
    <ModalScreen
      title={LIST_TYPE_LABELS[type]}
      dirty={form.dirty}
      confirm={{
        label: 'Save',
        busy: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <Card
        footer={
          itemIds
            ? `It starts with ${plural(itemIds.length, 'item')}.`
            : `${purpose}.`
        }
      >
        <TextField
          stacked
          label="Title"
          placeholder={usualTitle}
          maxLength={MAX_LENGTH}
          value={values.title}
          onChangeText={handleChange('title')}
        />
        {type === 'donation' && (
          <TextField
            stacked
            label="Recipient"
            placeholder="A charity, a school or a friend"
            autoCapitalize="words"
            maxLength={MAX_LENGTH}
            value={values.recipient}
            onChangeText={handleChange('recipient')}
          />
        )}
        {type !== 'report' && (
          <DateField
            clearable
            label={type === 'moving' ? 'Moving day' : 'Date'}
            value={values.date}
            onChange={date => setFieldValue('date', date)}
          />
        )}
      </Card>
      {type === 'report' && (
        <PolicyFields
          policy={values.policy}
          onChange={policy => setFieldValue('policy', policy)}
        />
      )}
      {startsEmpty && type !== 'donation' && (
        <Card>
          <SwitchRow
            label="Start with everything"
            subtitle={plural(owned.length, 'item')}
            value={values.everything}
            onChange={on => setFieldValue('everything', on)}
          />
        </Card>
      )}
    </ModalScreen>
  );
}
