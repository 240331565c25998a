import type { Category, CategoryKind } from '../../schemas';
import { EditError, fieldError } from '../editError';
import type { Step } from '../step';

import type { Rules } from './types';

/** The starter category of a kind, or else "Other", which always exists. */
export function starterCategory(step: Step, kind: CategoryKind): Category {
  const categories = step.draft.all('categories');
  const found =
    categories.find(category => category.kind === kind) ??
    categories.find(category => category.kind === 'other');
  if (!found) throw fieldError('categoryId', 'Choose a category');
  return found;
}

export const categoryRules: Rules<'categories'> = {
  checkDelete({ kind }) {
    if (kind !== 'other') return;
    throw new EditError('conflict', 'The category "Other" cannot be deleted');
  },
};
