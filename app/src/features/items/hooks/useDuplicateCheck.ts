import { useNavigation } from '@react-navigation/native';

import { findByCode } from '@almirah/core/basics/barcodes';
import { STATUS_LABELS } from '@almirah/core/belongings/browse';
import type { Item } from '@almirah/core/schemas';

import { useAsk } from '../../../components';
import { useAccount } from '../../../hooks';

/** Opens the one item, or the list of them when there are several. */
export function useOpenMatches(): (matches: readonly Item[]) => void {
  const navigation = useNavigation();
  return matches => {
    const ids = matches.map(item => item.id);
    const [id] = ids;
    if (id && ids.length === 1) navigation.navigate('ItemDetail', { id });
    else
      navigation.navigate('ItemResults', {
        title: 'Same code',
        filter: { ids },
      });
  };
}

/**
 * Resolves to whether to go on adding: the code is new, or the owner says so.
 * Opening the other item closes the screen, which `mayLeave` can prevent.
 */
export function useDuplicateCheck(
  mayLeave?: () => Promise<boolean>,
): (code: string) => Promise<boolean> {
  const account = useAccount();
  const ask = useAsk();
  const open = useOpenMatches();

  return async code => {
    const items = Object.values(account.records().tables.items);
    const matches = findByCode(items, code);
    const [first] = matches;
    if (!first) return true;

    const status =
      first.status === 'active'
        ? ''
        : ` (${STATUS_LABELS[first.status].toLowerCase()})`;
    const answer = await ask({
      title: 'Already owned — open or add another?',
      message:
        matches.length === 1
          ? `${first.name}${status} has this code.`
          : `${first.name} and ${matches.length - 1} more have this code.`,
      choices: [
        { value: 'open', label: 'Open' },
        { value: 'add', label: 'Add another' },
      ],
    });
    if (answer === 'open' && (await (mayLeave?.() ?? true))) open(matches);
    return answer === 'add';
  };
}
