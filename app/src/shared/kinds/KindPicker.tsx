import { type ReactElement, useMemo } from 'react';
import { sortBy, uniq } from 'es-toolkit/array';

import {
  allKinds,
  categoryFor,
  type Kind,
  readKind,
  searchKinds,
} from '@almirah/core/catalogue';
import type { Category } from '@almirah/core/schemas';

import { type IconName, type Option, OptionPicker } from '../../components';
import { useRows } from '../../hooks';
import { GarmentDrawing } from '../pictures';

interface Props {
  kind: Kind | null;
  likeliest: readonly Kind[];
  /** Lists things to wear before the others. */
  isGarment: boolean;
  onPick: (kindId: string) => unknown;
  onClear?: () => unknown;
  onClose: () => void;
}

function optionOf(kind: Kind, categories: readonly Category[]): Option {
  const category = categoryFor(kind, categories);
  const picture = kind.garment
    ? {
        leading: (
          <GarmentDrawing kind={kind} type={kind.garment.type} side={30} />
        ),
      }
    : { icon: category?.icon as IconName, hue: category?.colour };
  return {
    value: kind.id,
    label: kind.name,
    detail: category?.name,
    ...picture,
  };
}

/** Whole names, such as "old Dyson hoover", are read as a typed name would be. */
function kindsFound(query: string): Kind[] {
  const named = readKind(query);
  return uniq([...searchKinds(query), ...(named ? [named] : [])]);
}

/** Says what a thing is: the likeliest kinds first, then the whole catalogue. */
export function KindPicker({
  kind,
  likeliest,
  isGarment,
  ...picking
}: Props): ReactElement {
  const categories = useRows('categories');
  const catalogue = useMemo(() => {
    const listed = allKinds()
      .filter(each => !each.isGroup)
      .map(each => ({ each, ...optionOf(each, categories) }));
    return sortBy(listed, [
      ({ each }) => (each.category === 'clothing') !== isGarment,
      'detail',
      ({ label }) => label.toLowerCase(),
    ]);
  }, [categories, isGarment]);

  const options = [
    ...likeliest.map(each => ({
      ...optionOf(each, categories),
      group: 'Likeliest',
    })),
    ...catalogue.flatMap(({ each, detail: group, ...option }) =>
      likeliest.includes(each) ? [] : { ...option, group },
    ),
  ];
  return (
    <OptionPicker
      visible
      title="What is it?"
      options={options}
      search={query =>
        kindsFound(query).map(each => optionOf(each, categories))
      }
      selected={kind ? [kind.id] : []}
      startsSearching={likeliest.length === 0}
      clearLabel="Not in this list"
      {...picking}
    />
  );
}
