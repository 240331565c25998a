import { type ReactElement, useMemo } from 'react';

import { formatCount, plural } from '@almirah/core/basics/text';
import type { ItemFilter } from '@almirah/core/belongings/browse';
import { isOwned } from '@almirah/core/schemas';

import {
  CardCell,
  LongList,
  SearchField,
  Sheet,
  useSelection,
} from '../../components';

import { FilterChips } from './FilterChips';
import { ItemRow } from './ItemRow';
import { ListCaption, ListLink } from './ListCaption';
import { ITEM_LIST_PROPS } from './listProps';
import { NoMatches } from './NoMatches';
import { useItemList } from './useItemList';

interface Props {
  visible: boolean;
  title: string;
  excludeIds?: readonly string[];
  filter?: ItemFilter;
  /** One tap chooses, with no confirming. */
  single?: boolean;
  onChoose: (ids: string[]) => unknown;
  onClose: () => void;
}

/** A sheet for choosing among the owner's items. It closes itself on a choice. */
export function ItemChooser(props: Props): ReactElement | null {
  return props.visible ? <OpenChooser {...props} /> : null;
}

function OpenChooser({
  title,
  excludeIds,
  filter,
  single,
  onChoose,
  onClose,
}: Props): ReactElement {
  const list = useItemList(filter, 'name');
  const { ids, toggle, set } = useSelection();
  const items = useMemo(() => {
    const excluded = new Set(excludeIds);
    // A search also finds what was sold, which is offered only when asked for.
    const anyStatus = Boolean(list.filter.statuses?.length);
    return list.items.filter(
      item => !excluded.has(item.id) && (anyStatus || isOwned(item)),
    );
  }, [list.items, list.filter, excludeIds]);
  const allChosen = items.every(item => ids.has(item.id));

  function choose(chosen: string[]): void {
    onChoose(chosen);
    onClose();
  }

  // Choices outside the current search or filter are left as they are.
  function toggleShown(): void {
    const shown = new Set(items.map(item => item.id));
    set(allChosen ? [...ids].filter(id => !shown.has(id)) : [...ids, ...shown]);
  }

  const confirm = {
    label: 'Add',
    disabled: ids.size === 0,
    onPress: () => choose([...ids]),
  };
  const chosenText = ids.size > 0 ? ` · ${formatCount(ids.size)} selected` : '';

  return (
    <Sheet
      visible
      scroll={false}
      title={title}
      onClose={onClose}
      confirm={single ? undefined : confirm}
      header={
        <>
          <SearchField value={list.query} onChangeText={list.setQuery} />
          <FilterChips filter={list.filter} onChange={list.setFilter} />
          <ListCaption text={plural(items.length, 'item') + chosenText}>
            {!single && items.length > 0 && (
              <ListLink
                label={allChosen ? 'Select none' : 'Select all'}
                onPress={toggleShown}
              />
            )}
          </ListCaption>
        </>
      }
    >
      <LongList
        question={list.query}
        data={items}
        keyExtractor={item => item.id}
        {...ITEM_LIST_PROPS}
        ListEmptyComponent={<NoMatches list={list} />}
        renderItem={({ item, index }) => (
          <CardCell first={index === 0} last={index === items.length - 1}>
            <ItemRow
              item={item}
              selected={single ? undefined : ids.has(item.id)}
              onPress={() => (single ? choose([item.id]) : toggle(item.id))}
            />
          </CardCell>
        )}
      />
    </Sheet>
  );
}
