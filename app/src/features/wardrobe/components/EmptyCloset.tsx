import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, EmptyState } from '../../../components';
import { useAddClothes } from '../../../shared/garments';
import { GarmentFan } from '../../../shared/pictures';

export function EmptyCloset(): ReactElement {
  const navigation = useNavigation();
  const addClothes = useAddClothes();
  return (
    <Card>
      <EmptyState
        picture={<GarmentFan />}
        title="Your closet is empty"
        message="Add photos of your clothes. Each is cut out and labelled for you."
        action={{ ...addClothes, icon: 'image-multiple-outline' }}
        secondaryAction={{
          label: 'Add one by hand',
          onPress: () => navigation.navigate('ItemForm', { garment: true }),
        }}
      />
    </Card>
  );
}
