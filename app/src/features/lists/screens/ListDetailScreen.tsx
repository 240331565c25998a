import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Contents } from '@almirah/core/belongings/lists';

import { EmptyState, PushedScreen, useSelection } from '../../../components';
import { Entries } from '../components/Entries';
import { ListFooter } from '../components/ListFooter';
import { ListMenus } from '../components/ListMenus';
import { SelectedEntries } from '../components/SelectedEntries';
import { useListExport } from '../hooks/useListExport';
import { useList } from '../hooks/useLists';
import { useShownEntries } from '../hooks/useShownEntries';
import { LIST_LOOKS } from '../listTypes';

export function ListDetailScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const contents = useList(route.params.id);
  if (contents) return <ListDetail contents={contents} />;
  return (
    <PushedScreen title="List">
      <EmptyState
        icon="clipboard-remove-outline"
        title="This list was deleted"
      />
    </PushedScreen>
  );
}

function ListDetail({ contents }: { contents: Contents }): ReactElement {
  const selection = useSelection();
  const shown = useShownEntries(contents);
  const exporting = useListExport(contents);
  return (
    <PushedScreen
      scroll={false}
      title={LIST_LOOKS[contents.list.type].word}
      actions={
        <ListMenus
          contents={contents}
          exporting={exporting}
          onSelect={() => selection.start()}
        />
      }
      footer={
        selection.active ? (
          <SelectedEntries
            contents={contents}
            shown={shown}
            selection={selection}
          />
        ) : (
          <ListFooter contents={contents} exporting={exporting} />
        )
      }
    >
      <Entries contents={contents} shown={shown} selection={selection} />
    </PushedScreen>
  );
}
