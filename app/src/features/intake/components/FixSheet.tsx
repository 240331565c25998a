import type { ReactElement } from 'react';

import { COLOUR_LABELS, TYPE_LABELS } from '@almirah/core/catalogue';
import { update } from '@almirah/core/records';
import {
  type Clothing,
  COLOURS,
  GARMENT_TYPES,
  isGarment,
} from '@almirah/core/schemas';
import { relabel } from '@almirah/core/wardrobe/closet';

import { OptionPicker, Sheet } from '../../../components';
import { useRow, useRowsById, useSave } from '../../../hooks';
import { ColourDot } from '../../../shared/garments';
import { useHomeOptions } from '../../../shared/items';
import { GarmentDrawing } from '../../../shared/pictures';
import type { Job } from '../jobs';

import { ChoiceGrid } from './ChoiceGrid';

export interface Fix {
  job: Job;
  label: 'type' | 'colour' | 'category';
}

/** Corrects one label of one item with a single tap. */
export function FixSheet({
  job,
  label,
  onClose,
}: Fix & { onClose: () => void }): ReactElement | null {
  const item = useRow('items', job.itemId);
  const categories = useRowsById('categories');
  const options = useHomeOptions();
  const save = useSave();
  if (!item) return null;

  if (label === 'category' || !isGarment(item)) {
    const file = (categoryId: string): unknown =>
      save([
        update('items', item.id, {
          categoryId,
          lifeYears: categories[categoryId]?.defaultLifeYears,
          ...(!categories[categoryId]?.isClothing && { clothing: null }),
        }),
      ]);
    return (
      <OptionPicker
        visible
        title="Category"
        options={options.categories}
        selected={[item.categoryId]}
        onPick={file}
        onClose={onClose}
      />
    );
  }

  const { type, colour } = item.clothing;
  const set = (labels: Partial<Clothing>): void => {
    void save(relabel([item], labels).changes);
    onClose();
  };
  return (
    <Sheet
      visible
      title={label === 'type' ? 'Type' : 'Colour'}
      onClose={onClose}
    >
      {label === 'type' ? (
        <ChoiceGrid
          all={GARMENT_TYPES}
          likeliest={job.choices?.types}
          labels={TYPE_LABELS}
          value={type}
          draw={each => (
            <GarmentDrawing type={each} colour={colour} side={50} />
          )}
          onPick={picked => set({ type: picked })}
        />
      ) : (
        <ChoiceGrid
          all={COLOURS}
          likeliest={job.choices?.colours}
          labels={COLOUR_LABELS}
          value={colour}
          draw={each => <ColourDot colour={each} side={36} />}
          onPick={picked => set({ colour: picked })}
        />
      )}
    </Sheet>
  );
}
