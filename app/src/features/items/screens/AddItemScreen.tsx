import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, ModalScreen, Row } from '../../../components';
import { ManualStart } from '../components/ManualStart';
import { PhotoScene } from '../components/PhotoScene';
import { PhotoStart } from '../components/PhotoStart';

export function AddItemScreen(): ReactElement {
  const navigation = useNavigation();
  const goOn = (screen: string, params?: object): void =>
    navigation.dispatch(StackActions.replace(screen, params));

  return (
    <ModalScreen title="Add item">
      <PhotoStart
        title="Start with a photo"
        picture={<PhotoScene />}
        onPhotos={photoKeys => goOn('ItemForm', { photoKeys })}
      />
      <Card>
        <Row
          solidIcon
          icon="barcode-scan"
          hue="green"
          title="Scan a code"
          subtitle="A barcode or QR code"
          onPress={() => goOn('Scan', { purpose: 'add' })}
        />
        <ManualStart onPress={() => goOn('ItemForm')} />
      </Card>
      <Card label="Many at once">
        <Row
          solidIcon
          icon="image-multiple"
          hue="teal"
          title="Photograph a room"
          subtitle="One photo for each thing in it"
          onPress={() => goOn('AddMany', { kind: 'belongings' })}
        />
        <Row
          solidIcon
          icon="hanger"
          title="Fill your closet"
          subtitle="Clothes are cut out and named for you"
          onPress={() => goOn('AddMany', { kind: 'garments' })}
        />
      </Card>
    </ModalScreen>
  );
}
