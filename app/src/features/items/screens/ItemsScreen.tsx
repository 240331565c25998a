import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, EmptyState, IconButton, TabScreen } from '../../../components';
import { useRows } from '../../../hooks';
import { ItemBrowser } from '../components/list/ItemBrowser';

export function ItemsScreen(): ReactElement {
  const navigation = useNavigation();
  const empty = useRows('items').length === 0;
  const add = (): void => navigation.navigate('AddItem');
  const addButton = <IconButton icon="plus" label="Add item" onPress={add} />;

  if (empty) {
    return (
      <TabScreen title="Items" actions={addButton}>
        <Card>
          <EmptyState
            icon="package-variant"
            title="Nothing recorded yet"
            message="Start with something you would hate to lose. A photo or a name is enough."
            action={{ label: 'Add an item', icon: 'plus', onPress: add }}
            secondaryAction={{
              label: 'Import a spreadsheet',
              onPress: () => navigation.navigate('Import'),
            }}
          />
        </Card>
      </TabScreen>
    );
  }

  return (
    <ItemBrowser
      Screen={TabScreen}
      title="Items"
      actions={toggleSelecting => (
        <>
          <IconButton
            icon="format-list-checks"
            label="Select"
            onPress={toggleSelecting}
          />
          {addButton}
        </>
      )}
    />
  );
}
