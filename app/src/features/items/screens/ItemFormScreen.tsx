import { type ReactElement, useMemo, useState } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

import { EMPTY_HISTORY } from '@almirah/core/records';
import { BLANK_CLOTHING } from '@almirah/core/schemas';

import {
  useAccount,
  useRow,
  useRowsById,
  useToday,
  useUser,
} from '../../../hooks';
import { useServices } from '../../../services';
import { ItemEditor, type Task } from '../components/form/ItemEditor';
import {
  blankValues,
  type ItemValues,
  type Origin,
  valuesOf,
} from '../form/values';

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
    barcode = null,
    garment,
  } = route.params ?? {};
  const { currency } = useUser();
  const { locale } = useServices().device;
  const categories = useRowsById('categories');
  const item = useRow('items', id ?? duplicateOf);
  const account = useAccount();
  const today = useToday();
  const context = useMemo(
    () => ({ locale, categories, today }),
    [locale, categories, today],
  );

  const [start, setStart] = useState((): Start => {
    if (item) {
      const history = account.records().history[item.id] ?? EMPTY_HISTORY;
      const origin = { item, history, editing: id !== undefined };
      return { round: 0, values: valuesOf(origin, context), origin };
    }
    const forClothes = Object.values(categories).filter(
      ({ isClothing }) => garment && isClothing,
    );
    const category =
      forClothes.find(({ kind }) => kind === 'clothing') ?? forClothes[0];
    const given = {
      currency,
      photoKeys,
      barcode,
      categoryId: category?.id ?? '',
      clothing: garment ? BLANK_CLOTHING : null,
    };
    return { round: 0, values: blankValues(given, context) };
  });

  return (
    <ItemEditor
      key={start.round}
      initialValues={start.values}
      origin={start.origin}
      context={context}
      task={route.params?.task}
      onAnother={({ categoryId, roomId, place }) =>
        setStart({
          round: start.round + 1,
          values: blankValues(
            { currency, roomId, place, categoryId: categoryId ?? '' },
            context,
          ),
        })
      }
    />
  );
}
