import {
  StackActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { type Contents, notYetOn } from '@almirah/core/belongings/lists';
import type { ListType } from '@almirah/core/schemas';

import { Card, ModalScreen } from '../../../components';
import { ListRow } from '../components/ListRow';
import { NewListCard } from '../components/NewList';
import { useCurrentBox } from '../hooks/useCurrentBox';
import { useListActions } from '../hooks/useListActions';
import { useLists } from '../hooks/useLists';

type Props = StaticScreenProps<{ itemIds: string[]; type?: ListType }>;

export function AddToListScreen({ route }: Props): ReactElement {
  const { itemIds, type: only } = route.params;
  const navigation = useNavigation();
  const open = useLists().filter(
    ({ list }) => !list.completedAt && (!only || list.type === only),
  );

  return (
    <ModalScreen title="Add to a list">
      {open.length > 0 && (
        <Card label={`Add ${plural(itemIds.length, 'item')} to`}>
          {open.map(contents => (
            <Destination
              key={contents.list.id}
              contents={contents}
              itemIds={itemIds}
            />
          ))}
        </Card>
      )}
      <NewListCard
        only={only}
        onStart={type =>
          navigation.dispatch(
            StackActions.replace(type === 'trip' ? 'TripForm' : 'ListForm', {
              type,
              itemIds,
            }),
          )
        }
      />
    </ModalScreen>
  );
}

function Destination({
  contents,
  itemIds,
}: {
  contents: Contents;
  itemIds: string[];
}): ReactElement {
  const navigation = useNavigation();
  const { add } = useListActions(contents);
  const [box] = useCurrentBox(contents.list);
  const listed = notYetOn(contents.list, itemIds).length === 0;
  const subtitle = listed ? 'Already on this list' : box && `Into ${box}`;

  return (
    <ListRow
      contents={contents}
      {...(subtitle && { subtitle })}
      chevron={false}
      disabled={listed}
      onPress={async () => {
        if (await add(itemIds, box)) navigation.goBack();
      }}
    />
  );
}
