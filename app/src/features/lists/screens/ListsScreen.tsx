import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, EmptyState, PushedScreen } from '../../../components';
import { ListRow } from '../components/ListRow';
import { NewListCard } from '../components/NewListCard';
import { useLists } from '../hooks/useLists';

export function ListsScreen(): ReactElement {
  const navigation = useNavigation();
  const all = useLists();

  function group(label: string, completed: boolean): ReactElement | null {
    const lists = all.filter(({ list }) => !!list.completedAt === completed);
    if (lists.length === 0) return null;
    return (
      <Card label={label}>
        {lists.map(contents => {
          const { id } = contents.list;
          return (
            <ListRow
              key={id}
              contents={contents}
              onPress={() => navigation.navigate('ListDetail', { id })}
            />
          );
        })}
      </Card>
    );
  }

  return (
    <PushedScreen title="Lists & reports">
      {all.length === 0 && (
        <EmptyState
          icon="clipboard-list-outline"
          title="No lists yet"
          message="Gather items on a list, then export it as a PDF or a spreadsheet."
        />
      )}
      {group('In progress', false)}
      <NewListCard
        onStart={type => navigation.navigate('ListForm', { type })}
      />
      {group('Completed', true)}
    </PushedScreen>
  );
}
