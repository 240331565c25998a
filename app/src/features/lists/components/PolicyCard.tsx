import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { policyLine } from '@almirah/core/belongings/lists';
import type { ItemList } from '@almirah/core/schemas';

import { Card, Row } from '../../../components';

export function PolicyCard({ list }: { list: ItemList }): ReactElement {
  const navigation = useNavigation();
  const { id, type } = list;
  return (
    <Card>
      <Row
        icon="card-account-details-outline"
        hue="blue"
        title="Policy details"
        subtitle={
          policyLine(list) || 'Add your name, address and policy number'
        }
        onPress={() => navigation.navigate('ListForm', { id, type })}
      />
    </Card>
  );
}
