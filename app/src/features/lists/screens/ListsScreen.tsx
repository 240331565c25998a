import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Contents } from '@almirah/core/belongings/lists';
import type { ListType } from '@almirah/core/schemas';

import { Card, EmptyState, PushedScreen } from '../../../components';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { NewListCard, NewListMenu } from '../components/NewList';
import { useLists } from '../hooks/useLists';

export function ListsScreen(): ReactElement {
  const navigation = useNavigation();
  const lists = useLists();
  const open = lists.filter(({ list }) => !list.completedAt);
  const completed = lists.filter(({ list }) => list.completedAt);
  const show = ({ list }: Contents): void =>
    navigation.navigate(list.type === 'trip' ? 'Trip' : 'ListDetail', {
      id: list.id,
    });
  const start = (type: ListType): void =>
    type === 'trip'
      ? navigation.navigate('TripForm', {})
      : navigation.navigate('ListForm', { type });

  return (
    <PushedScreen title="Lists" actions={<NewListMenu onStart={start} />}>
      {lists.length === 0 && (
        <EmptyState
          icon="clipboard-list-outline"
          title="No lists yet"
          message="Gather items on a list, then export it as a PDF or a spreadsheet."
        />
      )}
      {open.map(contents => (
        <ListCard
          key={contents.list.id}
          contents={contents}
          onPress={() => show(contents)}
        />
      ))}
      {open.length === 0 && <NewListCard onStart={start} />}
      {completed.length > 0 && (
        <Card label="Completed">
          {completed.map(contents => (
            <ListRow
              key={contents.list.id}
              contents={contents}
              onPress={() => show(contents)}
            />
          ))}
        </Card>
      )}
    </PushedScreen>
  );
}
