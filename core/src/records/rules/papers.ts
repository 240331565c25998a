import { type Item, MAX_PAPERS, TOO_MANY_PAPERS } from '../../schemas';
import { fieldError } from '../editError';
import type { Step } from '../step';

export function checkPapers(
  { draft, mode, replayed }: Step,
  item: Item,
  before?: Item,
): void {
  const { papers, photoKeys } = item;
  if (papers.length > MAX_PAPERS) throw fieldError('papers', TOO_MANY_PAPERS);

  // A phone knows what it picked, and after a restore the file may be missing.
  if (mode !== 'direct' || replayed) return;
  const isPdf = (key: string): boolean => draft.picture(key) === 'pdf';
  if (photoKeys !== before?.photoKeys && photoKeys.some(isPdf))
    throw fieldError(
      'photoKeys',
      'A PDF goes among the papers, not the photos',
    );
  if (
    papers !== before?.papers &&
    papers.some(({ key, type }) => isPdf(key) !== (type === 'pdf'))
  )
    throw fieldError(
      'papers',
      'Give a PDF the type “pdf”, and a picture “photo”',
    );
}
