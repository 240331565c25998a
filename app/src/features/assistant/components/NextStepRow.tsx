import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { itemsForStep } from '@almirah/core/assistant';
import type { Item, ListType, NextStep } from '@almirah/core/schemas';

import { type Action, ActionRow } from '../../../components';
import { useItemActions } from '../../../shared/items';

interface Props {
  step: NextStep;
  items: Item[];
}

export function NextStepRow({ step, items }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { setStatus } = useItemActions();
  const chosen = itemsForStep(step, items);
  if (chosen.length === 0) return null;

  const all = items.length === 1 ? 'it' : `all ${items.length}`;
  const which = chosen.length === items.length ? all : chosen.length;
  const addTo = (type: ListType): void =>
    navigation.navigate('AddToList', {
      type,
      itemIds: chosen.map(item => item.id),
    });

  const actions: Record<NextStep, Action> = {
    sell: {
      icon: 'tag-outline',
      label: `Mark ${which} for sale`,
      onPress: () => setStatus(chosen, 'for_sale'),
    },
    store: {
      icon: 'package-variant-closed',
      label: `Mark ${which} as stored`,
      onPress: () => setStatus(chosen, 'stored'),
    },
    donate: {
      icon: 'hand-heart-outline',
      label: `Add ${which} to a donation list`,
      onPress: () => addTo('donation'),
    },
    insure: {
      icon: 'shield-check-outline',
      label: 'Add to an insurance report',
      onPress: () => addTo('report'),
    },
  };
  const spared = step === 'donate' && items.some(item => item.sentimental);
  return (
    <ActionRow
      {...actions[step]}
      hint={spared ? 'Sentimental things are left out.' : null}
    />
  );
}
