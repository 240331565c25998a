import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  type Grouping,
  type ItemFilter,
  type ItemSort,
  SORT_LABELS,
  subtotal,
} from '@almirah/core/belongings/browse';
import { estimatedText } from '@almirah/core/belongings/value';

import {
  type PushedScreen,
  SearchField,
  type TabScreen,
  useSelection,
} from '../../../../components';
import { useHome, useMoney } from '../../../../hooks';
import {
  FilterChips,
  ListCaption,
  ListLink,
  useItemList,
} from '../../../../shared/items';

import { ArrangeSheet, BEST_MATCH } from './ArrangeSheet';
import { BulkActions } from './BulkActions';
import { ItemLines } from './ItemLines';
import { leftOutText, subtotalText } from './wording';

interface Props {
  Screen: typeof TabScreen | typeof PushedScreen;
  title: string;
  /** Draws the bar's buttons, given a way to start or stop selecting. */
  actions: (toggleSelecting: () => void) => ReactNode;
  filter?: ItemFilter;
  sort?: ItemSort;
  searching?: boolean;
}

/** The item list with its search, filters, sorting, grouping and selection. */
export function ItemBrowser(props: Props): ReactElement {
  const { Screen, title, actions, searching } = props;
  const navigation = useNavigation();
  const home = useHome();
  const money = useMoney(home.currency);
  const list = useItemList(props.filter, props.sort);
  const selection = useSelection();
  const [grouping, setGrouping] = useState<Grouping | null>(null);
  const [arranging, setArranging] = useState(false);
  const sum = useMemo(
    () => subtotal(list.items, home, list.measure),
    [list.items, home, list.measure],
  );
  const order = list.sort ? SORT_LABELS[list.sort] : BEST_MATCH;

  return (
    <Screen
      title={title}
      scroll={false}
      actions={actions(selection.active ? selection.stop : selection.start)}
      header={
        <>
          <SearchField
            value={list.query}
            onChangeText={list.setQuery}
            autoFocus={searching}
            action={{
              label: 'Scan to find',
              icon: 'barcode-scan',
              onPress: () => navigation.navigate('Scan', { purpose: 'find' }),
            }}
          />
          <FilterChips filter={list.filter} onChange={list.setFilter} />
          <ListCaption text={subtotalText(sum, money)}>
            <ListLink
              icon="swap-vertical"
              label={order}
              spoken={`Sort and group, ${order}`}
              onPress={() => setArranging(true)}
            />
          </ListCaption>
        </>
      }
      footer={
        selection.active && (
          <BulkActions selection={selection} shown={list.items} />
        )
      }
    >
      <ItemLines
        list={list}
        grouping={grouping}
        selection={selection}
        footnote={`${estimatedText(sum, money)} ${leftOutText(sum)}`.trim()}
      />
      {arranging && (
        <ArrangeSheet
          list={list}
          grouping={grouping}
          onGroup={setGrouping}
          onClose={() => setArranging(false)}
        />
      )}
    </Screen>
  );
}
