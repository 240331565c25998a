import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fold } from '@almirah/core/basics/text';

import { useServices } from '../../services';
import { type Hue, space } from '../../theme';
import { Card, CardCell } from '../Card/Card';
import { Heading } from '../Card/Heading';
import { EmptyState } from '../EmptyState/EmptyState';
import { Icon, type IconName } from '../Icon/Icon';
import { LongList } from '../LongList/LongList';
import { ActionRow } from '../Row/ActionRow';
import { Row } from '../Row/Row';
import { listContent } from '../Screen/Frame';
import { SearchField } from '../SearchField/SearchField';
import { Sheet } from '../Sheet/Sheet';

export interface Option<T extends string = string> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  hue?: Hue;
  leading?: ReactNode;
  /** Neighbours with the same group share a card under this heading. */
  group?: string;
}

interface Props<T extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<T>[];
  /** Finds options by more than their own words. */
  search?: (query: string) => Option<T>[];
  startsSearching?: boolean;
  selected: readonly T[];
  onPick: (value: T) => unknown;
  onClose: () => void;
  /** Stays open, so that several can be ticked. */
  multiple?: boolean;
  onClear?: () => unknown;
  clearLabel?: string;
}

/** More options than fit on a screen get a search field. */
const SEARCH_PAST = 12;

export function OptionPicker<T extends string>(
  props: Props<T>,
): ReactElement | null {
  return props.visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker<T extends string>({
  title,
  options,
  search,
  startsSearching,
  selected,
  onPick,
  onClose,
  multiple,
  onClear,
  clearLabel = 'Clear',
}: Props<T>): ReactElement {
  const { haptics } = useServices();
  const [query, setQuery] = useState('');
  const searchable = options.length > SEARCH_PAST;
  const sought = fold(query.trim());
  const shown =
    sought && search
      ? search(query)
      : options.filter(({ label, detail = '' }) =>
          fold(`${label} ${detail}`).includes(sought),
        );

  const draw = (option: Option<T>, index: number): ReactElement => {
    const chosen = selected.includes(option.value);
    const first = index === 0 || shown[index - 1]?.group !== option.group;
    const last =
      index === shown.length - 1 || shown[index + 1]?.group !== option.group;
    return (
      <>
        {first && (index > 0 || option.group) ? (
          <View style={styles.group}>
            <Heading label={option.group} />
          </View>
        ) : null}
        <CardCell first={first} last={last}>
          <Row
            {...(multiple
              ? { checked: chosen }
              : { role: 'radio', selected: chosen })}
            title={option.label}
            subtitle={option.detail}
            icon={option.icon}
            hue={option.hue}
            leading={option.leading}
            trailing={
              !multiple && chosen && <Icon name="check" tone="accent" />
            }
            chevron={false}
            onPress={() => {
              haptics.select();
              onPick(option.value);
              if (!multiple) onClose();
            }}
          />
        </CardCell>
      </>
    );
  };

  const clear = onClear && (
    <Card style={searchable && styles.clear}>
      <ActionRow
        label={clearLabel}
        onPress={() => {
          onClear();
          onClose();
        }}
      />
    </Card>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      closeLabel="Close"
      confirm={multiple ? { label: 'Done', onPress: onClose } : undefined}
      scroll={!searchable}
      header={
        searchable && (
          <SearchField
            autoFocus={startsSearching}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
    >
      {searchable ? (
        <LongList
          question={sought}
          data={shown}
          keyExtractor={option => `${option.group}/${option.value}`}
          renderItem={({ item, index }) => draw(item, index)}
          ListHeaderComponent={sought ? null : clear}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="No matches"
              message="Try another word."
            />
          }
          contentContainerStyle={listContent}
        />
      ) : (
        <>
          {clear}
          <View>
            {shown.map((option, index) => (
              <Fragment key={option.value}>{draw(option, index)}</Fragment>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.md, paddingBottom: space.sm },
  clear: { marginBottom: space.md },
});
