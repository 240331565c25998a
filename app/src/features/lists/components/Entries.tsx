import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import {
  type Contents,
  type Section,
  totalsOf,
} from '@almirah/core/belongings/lists';

import {
  Banner,
  CardCell,
  EmptyState,
  Heading,
  listContent,
  LongList,
  SearchField,
  type Selection,
  Stack,
} from '../../../components';
import { useServices } from '../../../services';
import { space } from '../../../theme';
import { useListActions } from '../hooks/useListActions';
import type { ShownEntries } from '../hooks/useShownEntries';
import { LIST_LOOKS } from '../listTypes';

import { EntryRow } from './EntryRow';
import { ListOverview } from './ListOverview';
import { PolicyCard } from './PolicyCard';

interface Props {
  contents: Contents;
  shown: ShownEntries;
  selection: Selection;
}

/** Fewer than this fit on one screen, and need no search. */
const SEARCHABLE = 6;

export function Entries({ contents, shown, selection }: Props): ReactElement {
  const { list, lines } = contents;
  const { cells, query, setQuery, unproven, onlyUnproven } = shown;

  const header = (
    <Stack gap="md">
      <ListOverview contents={contents} />
      {list.type === 'report' && <PolicyCard list={list} />}
      {unproven > 0 && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          message={`${plural(unproven, 'item lacks', 'items lack')} proof`}
          action={{
            label: onlyUnproven ? 'Show all' : 'Review',
            onPress: () => shown.setOnlyUnproven(!onlyUnproven),
          }}
        />
      )}
      {(lines.length >= SEARCHABLE || query !== '') && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={
            list.type === 'moving' ? 'Find an item’s box' : undefined
          }
        />
      )}
    </Stack>
  );
  const nothing = query ? (
    <EmptyState
      title="No matches"
      message="Nothing on this list fits that search."
    />
  ) : (
    <EmptyState
      icon="playlist-plus"
      title="Nothing here yet"
      message={LIST_LOOKS[list.type].start}
    />
  );

  return (
    <LongList
      data={cells}
      keyExtractor={cell => cell.key}
      getItemType={cell => ('section' in cell ? 'heading' : 'row')}
      contentContainerStyle={listContent}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={nothing}
      renderItem={({ item: cell }) =>
        'section' in cell ? (
          <SectionHeading contents={contents} section={cell.section} />
        ) : (
          <CardCell first={cell.first} last={cell.last}>
            <EntryRow
              contents={contents}
              line={cell.line}
              selection={selection}
            />
          </CardCell>
        )
      }
    />
  );
}

function SectionHeading({
  contents,
  section: { name, title, lines },
}: {
  contents: Contents;
  section: Section;
}): ReactElement {
  const { locale } = useServices().device;
  const { setPacked } = useListActions(contents);
  const { type, completedAt } = contents.list;
  const loose = lines.filter(line => !line.packed);
  const packable =
    type === 'moving' && !completedAt && name && loose.length > 1;
  const worth = totalsOf(
    lines.filter(line => !line.gone),
    'valueMinor',
    locale,
    'whole',
  );

  return (
    <View style={styles.heading}>
      <Heading
        title={title}
        detail={[plural(lines.length, 'item'), ...worth].join(' · ')}
        action={
          packable
            ? { label: 'Pack all', onPress: () => setPacked(loose, true) }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});
