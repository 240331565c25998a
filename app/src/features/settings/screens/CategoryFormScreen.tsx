import { type ReactElement, useState } from 'react';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useFormik } from 'formik';

import { decimalText, parseDecimal } from '@almirah/core/basics/money';
import { create, diff } from '@almirah/core/records';
import { categorySchema, withDefaults } from '@almirah/core/schemas';

import {
  Card,
  type IconName,
  IconTile,
  ModalScreen,
  Stack,
  SwitchRow,
  TextField,
} from '../../../components';
import { useRow, useRows, useSave } from '../../../hooks';
import { useServices } from '../../../services';
import { DeleteCategory } from '../components/DeleteCategory';
import { ColourPicker, IconPicker } from '../components/LookPickers';
import { nameError } from '../names';

const choicesSchema = categorySchema.pick({
  icon: true,
  colour: true,
  isClothing: true,
  trackUse: true,
});

function lifeError(years: number | null): string | undefined {
  if (years === null) return 'Enter a number of years';
  return categorySchema.shape.defaultLifeYears.safeParse(years).error?.issues[0]
    ?.message;
}

type Props = StaticScreenProps<{ id: string } | undefined>;

export function CategoryFormScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices().device;
  const categories = useRows('categories');
  const save = useSave();
  const [original] = useState(useRow('categories', route.params?.id));
  const start = original ?? withDefaults(categorySchema, { name: '' });

  const form = useFormik({
    initialValues: {
      ...choicesSchema.parse(start),
      name: start.name,
      life: decimalText(start.defaultLifeYears, locale),
    },
    validate(values) {
      const name = nameError(values.name, categories, original);
      const life = lifeError(parseDecimal(values.life, locale));
      return { ...(name && { name }), ...(life && { life }) };
    },
    async onSubmit({ life, ...rest }) {
      const fields = {
        ...rest,
        defaultLifeYears: parseDecimal(life, locale) ?? undefined,
      };
      const change = original
        ? diff('categories', original, fields)
        : create('categories', fields);
      if (!change || (await save([change]))) navigation.goBack();
    },
  });
  const { values, setFieldValue } = form;
  const errors = form.submitCount ? form.errors : {};

  return (
    <ModalScreen
      title="Category"
      dirty={form.dirty}
      confirm={{
        label: 'Save',
        busy: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <Stack align="center">
        <IconTile
          solid
          size={72}
          icon={values.icon as IconName}
          hue={values.colour}
        />
      </Stack>
      <Card footer="New items lose value over this time. Use 0 for things that keep their value.">
        <TextField
          stacked
          autoFocus={!original}
          label="Name"
          placeholder="Garden, instruments, toys…"
          value={values.name}
          error={errors.name}
          onChangeText={form.handleChange('name')}
        />
        <TextField
          label="Expected life"
          suffix="years"
          inputMode="decimal"
          value={values.life}
          error={errors.life}
          onChangeText={form.handleChange('life')}
        />
      </Card>
      <Card>
        <SwitchRow
          label="Track use"
          subtitle="Turn off for things always in use, such as a fridge, so they never count as idle."
          value={values.trackUse}
          onChange={on => setFieldValue('trackUse', on)}
        />
        <SwitchRow
          label="Clothing"
          subtitle="New items here join the wardrobe."
          value={values.isClothing}
          onChange={on => setFieldValue('isClothing', on)}
        />
      </Card>
      <ColourPicker
        colour={values.colour}
        onChange={colour => setFieldValue('colour', colour)}
      />
      <IconPicker
        icon={values.icon}
        colour={values.colour}
        onChange={icon => setFieldValue('icon', icon)}
      />
      {original && (
        <DeleteCategory
          category={original}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </ModalScreen>
  );
}
