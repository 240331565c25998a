import { type ReactElement, useState } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

import { useRow, useRowsById, useUser } from '../../../hooks';
import { useServices } from '../../../services';
import { ItemEditor, type Task } from '../components/form/ItemEditor';
import type { Origin } from '../form/useSaveItem';
import { blankValues, copyOf, type ItemValues, valuesOf } from '../form/values';

type Params = {
  id?: string;
  duplicateOf?: string;
  photoKeys?: string[];
  barcode?: string;
  garment?: boolean;
  task?: Task;
};

interface Start {
  /** Counts "Save and add another", which starts the editor afresh. */
  round: number;
  values: ItemValues;
  origin?: Origin;
}

/** One form for a new item, an edit and a copy. */
export function ItemFormScreen({
  route,
}: StaticScreenProps<Params | undefined>): ReactElement {
  const {
    id,
    duplicateOf,
    photoKeys = [],
    barcode = '',
    garment,
  } = route.params ?? {};
  const { currency } = useUser();
  const { locale } = useServices().device;
  const categories = useRowsById('categories');
  const item = useRow('items', id ?? duplicateOf);
  const context = { locale, categories };

  const [start, setStart] = useState((): Start => {
    if (item) {
      const editing = id !== undefined;
      const values = (editing ? valuesOf : copyOf)(item, context);
      return { round: 0, values, origin: { item, editing } };
    }
    const clothing = Object.values(categories).filter(
      ({ isClothing }) => garment && isClothing,
    );
    const category =
      clothing.find(({ kind }) => kind === 'clothing') ?? clothing[0];
    const categoryId = category?.id ?? null;
    const inWardrobe = Boolean(garment && !category);
    return {
      round: 0,
      values: {
        ...blankValues(currency),
        photoKeys,
        barcode,
        categoryId,
        inWardrobe,
      },
    };
  });

  return (
    <ItemEditor
      key={start.round}
      initialValues={start.values}
      origin={start.origin}
      context={context}
      task={route.params?.task}
      onAnother={({ categoryId, roomId }) =>
        setStart({
          round: start.round + 1,
          values: { ...blankValues(currency), categoryId, roomId },
        })
      }
    />
  );
}
