import { type ReactElement, useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { totalIn } from '@almirah/core/basics/money';
import { plural } from '@almirah/core/basics/text';
import { valueIn } from '@almirah/core/belongings/browse';
import {
  acceptValues,
  type SuggestedValue,
  suggestValues,
} from '@almirah/core/belongings/estimate';
import { isOwned, type Item } from '@almirah/core/schemas';

import {
  Button,
  CardCell,
  EmptyState,
  LongList,
  ModalScreen,
} from '../../../components';
import { useHome, useMoney, useRows, useSave } from '../../../hooks';
import { ITEM_LIST_PROPS, ItemRow, ListCaption } from '../../../shared/items';
import { EstimateSheet } from '../../../shared/values';

/** With no estimate, there is only the item. */
type Line = SuggestedValue | { item: Item };

export function EstimateAllScreen(): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const items = useRows('items');
  const home = useHome();
  const money = useMoney(home.currency);
  const [refining, setRefining] = useState<Item | null>(null);

  const { suggestions, lines } = useMemo(() => {
    const all = items
      .filter(item => isOwned(item) && valueIn(home, item) === null)
      .map((item): Line => suggestValues([item], home)[0] ?? { item });
    const known = all
      .filter(line => 'amountMinor' in line)
      .sort((a, b) => b.amountMinor - a.amountMinor);
    return { suggestions: known, lines: [...new Set([...known, ...all])] };
  }, [items, home]);
  const { totalMinor } = totalIn(
    home.currency,
    suggestions,
    each => each.amountMinor,
  );

  function accept(): void {
    const { changes, undo } = acceptValues(suggestions);
    const message = `${plural(suggestions.length, 'item')} valued`;
    navigation.goBack();
    void save(changes, { message, undo });
  }

  return (
    <ModalScreen
      title="Estimate all"
      scroll={lines.length === 0}
      header={
        suggestions.length > 0 && (
          <ListCaption
            text={`About ${money(totalMinor)} in all. Tap one to improve it.`}
          />
        )
      }
      footer={
        suggestions.length > 0 && (
          <Button
            label={`Use ${plural(suggestions.length, 'estimate')}`}
            onPress={accept}
          />
        )
      }
    >
      {lines.length === 0 ? (
        <EmptyState
          icon="check-circle-outline"
          title="Everything has a value"
        />
      ) : (
        <LongList
          {...ITEM_LIST_PROPS}
          data={lines}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: line, index }) => (
            <CardCell first={index === 0} last={index === lines.length - 1}>
              <EstimateRow line={line} onPress={() => setRefining(line.item)} />
            </CardCell>
          )}
        />
      )}
      {refining && (
        <EstimateSheet item={refining} onClose={() => setRefining(null)} />
      )}
    </ModalScreen>
  );
}

function EstimateRow({
  line,
  onPress,
}: {
  line: Line;
  onPress: () => void;
}): ReactElement {
  const money = useMoney(line.item.currency);
  const figures =
    'amountMinor' in line
      ? {
          caption: `${money(line.lowMinor)} to ${money(line.highMinor)}`,
          value: money(line.amountMinor),
        }
      : { caption: 'Needs a price' };
  return <ItemRow item={line.item} {...figures} onPress={onPress} />;
}
