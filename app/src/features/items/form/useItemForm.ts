import { useMemo } from 'react';
import { isEmptyObject } from 'es-toolkit/predicate';
import { type FormikProps, useFormik } from 'formik';

import type { Fields } from '@almirah/core/schemas';

import { readForm } from './readForm';
import { withInput } from './suggestions';
import type { FormContext, InputName, Inputs, ItemValues } from './values';

interface Bound<V> {
  value: V;
  error: string | undefined;
  suggested: boolean;
}

type TypedName = {
  [K in InputName]: string extends Inputs[K] ? K : never;
}[InputName];

export interface ItemForm {
  values: ItemValues;
  context: FormContext;

  /** An error shows once its field has been left or Save has been tried. */
  errorOf(name: InputName): string | undefined;
  /** Sets an input as the owner. */
  set<K extends InputName>(name: K, value: Inputs[K]): void;
  update(change: (values: ItemValues) => ItemValues): void;
  text(name: TypedName): Bound<string> & {
    onChangeText(text: string): void;
    onBlur(): void;
  };
  choice<K extends InputName>(
    name: K,
  ): Bound<Inputs[K]> & { onChange(value: Inputs[K]): void };
  /** The item's fields, or null after showing what is wrong. */
  check(): Fields<'items'> | null;
}

/** Kept apart from the fields, so that saving does not redraw them. */
interface Submission {
  dirty: boolean;
  saving: boolean;
  /** Resolves to the item's id once it is saved. */
  submit(): Promise<string | undefined>;
}

export function useItemForm(
  initialValues: ItemValues,
  context: FormContext,
  onSubmit: (values: ItemValues) => Promise<string | undefined>,
): Submission & { form: ItemForm } {
  const formik = useFormik<ItemValues>({
    initialValues,
    validate: values => readForm(values, context).errors,
    onSubmit,
  });
  const { values, errors, setValues, setTouched, setFieldTouched } = formik;
  const touched = isEmptyObject(errors)
    ? formik.initialTouched
    : formik.touched;
  const form = useMemo(
    () =>
      bindFields(
        {
          initialValues,
          values,
          errors,
          touched,
          setValues,
          setTouched,
          setFieldTouched,
        },
        context,
      ),
    [
      initialValues,
      values,
      errors,
      touched,
      setValues,
      setTouched,
      setFieldTouched,
      context,
    ],
  );
  return {
    form,
    dirty: formik.dirty,
    saving: formik.isSubmitting,
    submit: formik.submitForm,
  };
}

type FieldState = Pick<
  FormikProps<ItemValues>,
  | 'initialValues'
  | 'values'
  | 'errors'
  | 'touched'
  | 'setValues'
  | 'setTouched'
  | 'setFieldTouched'
>;

function bindFields(formik: FieldState, context: FormContext): ItemForm {
  const { initialValues, values, errors, touched, setValues, setTouched } =
    formik;

  const errorOf: ItemForm['errorOf'] = name =>
    touched[name] ? (errors[name] as string | undefined) : undefined;

  const set: ItemForm['set'] = (name, value) => {
    setValues(current => withInput(current, name, value, context));
  };

  const bind = <K extends InputName>(name: K): Bound<Inputs[K]> => ({
    value: values[name],
    error: errorOf(name),
    suggested:
      Boolean(values[name]) &&
      (values.estimated.some(estimated => estimated === name) ||
        (!values.changes[name] && values[name] !== initialValues[name])),
  });

  return {
    values,
    context,
    errorOf,
    set,
    update: setValues,
    text: name => ({
      ...bind(name),
      value: values[name] ?? '',
      onChangeText: text => set(name, text),
      // An empty field that was only passed through is not yet a mistake.
      onBlur: () => values[name] && formik.setFieldTouched(name, true, false),
    }),
    choice: name => ({ ...bind(name), onChange: value => set(name, value) }),
    check() {
      const reading = readForm(values, context);
      const wrong = Object.keys(reading.errors);
      if (wrong.length === 0) return reading.fields;
      setTouched(Object.fromEntries(wrong.map(name => [name, true])));
      return null;
    },
  };
}
