import { useEffect } from 'react';

import {
  correct,
  type Correction,
  needsCutout,
} from '@almirah/core/belongings/labelling';
import type { Item } from '@almirah/core/schemas';

import { useAccount, useAttempt, useSave } from '../../../hooks';
import { type Job, putJobs } from '../jobs';
import { startIntake } from '../work';

interface Intake {
  /** Gives saved garments their cut-outs in the background, now or once online. */
  cutOut(itemIds: string[]): Promise<unknown>;
  /** Saves a correction, with Undo if it has a message. New garments are cut out. */
  correct(
    items: readonly Item[],
    said: Correction,
    message?: string,
  ): Promise<boolean>;
}

export function useIntake(): Intake {
  const account = useAccount();
  const attempt = useAttempt();
  const save = useSave();

  async function cutOut(itemIds: string[]): Promise<void> {
    const jobs = itemIds.flatMap((itemId): Job[] => {
      const item = account.records().tables.items[itemId];
      const photoKey = item && needsCutout(item) && item.photoKeys[0];
      return photoKey
        ? [{ itemId, photoKey, kind: 'cutout', state: 'waiting' }]
        : [];
    });
    if (jobs.length > 0) await attempt(putJobs(account, jobs));
  }

  return {
    cutOut,
    async correct(items, said, message) {
      const categories = Object.values(account.records().tables.categories);
      const { changes, undo } = correct(items, said, categories);
      if (!(await save(changes, { message, undo }))) return false;
      await cutOut(items.filter(item => !item.clothing).map(item => item.id));
      return true;
    },
  };
}

/** Keeps photos being recognised on whatever screen the owner is. */
export function useIntakeWork(): void {
  const account = useAccount();
  useEffect(() => startIntake(account), [account]);
}
