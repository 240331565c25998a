import type { ReactElement } from 'react';

import {
  type Correction,
  likeliestKinds,
  namedKindOf,
} from '@almirah/core/belongings/labelling';

import { OptionPicker, Sheet } from '../../../components';
import { useRow, useRowsById } from '../../../hooks';
import { useHomeOptions } from '../../../shared/items';
import { KindPicker } from '../../../shared/kinds';
import { useIntake } from '../hooks/useIntake';
import { isUnsure, type Job } from '../jobs';

import { ColourGrid } from './ColourGrid';

export interface Fix {
  job: Job;
  label: 'kind' | 'colour' | 'category';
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
  const intake = useIntake();
  if (!item) return null;
  const say = (said: Correction): unknown => intake.correct([item], said);

  if (label === 'kind') {
    const kind = namedKindOf(item, categories[item.categoryId]);
    // An unsure photo's likeliest kinds are on its card, and were passed over.
    return (
      <KindPicker
        kind={kind}
        likeliest={isUnsure(job, item) ? [] : likeliestKinds(job.choices, kind)}
        isGarment={item.clothing !== null}
        onPick={kindId => say({ kindId })}
        onClear={item.kindId ? () => say({ kindId: null }) : undefined}
        onClose={onClose}
      />
    );
  }
  if (label === 'category') {
    const file = (categoryId: string): unknown =>
      say(
        item.clothing && !categories[categoryId]?.isClothing
          ? { categoryId, kindId: null, inWardrobe: false }
          : { categoryId },
      );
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
  return (
    <Sheet visible title="Colour" onClose={onClose}>
      <ColourGrid
        likeliest={job.choices?.colours}
        value={item.clothing?.colour ?? null}
        onPick={colour => {
          say({ clothing: { colour } });
          onClose();
        }}
      />
    </Sheet>
  );
}
