import { type ReactElement, useRef, useState } from 'react';
import {
  StackActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';

import { findByCode } from '@almirah/core/basics/barcodes';

import { ActionRow, Card, ModalScreen, Row } from '../../../components';
import { useRows } from '../../../hooks';
import { useServices } from '../../../services';
import { type Obstacle, ObstacleBanner } from '../../../shared/photo-picker';
import { ManualStart } from '../components/ManualStart';
import { PhotoStart } from '../components/PhotoStart';
import { Viewfinder } from '../components/Viewfinder';
import { useDuplicateCheck, useOpenMatches } from '../hooks/useDuplicateCheck';

type Props = StaticScreenProps<{ purpose: 'add' | 'find' }>;

/** Time to turn the camera away from a code after cancelling its prompt. */
const PAUSE_MS = 1500;

/** A code is only ever shown and stored as text: a link is never opened. */
export function ScanScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const items = useRows('items');
  const mayAdd = useDuplicateCheck();
  const open = useOpenMatches();
  const [barcode, setBarcode] = useState<string>();
  const [obstacle, setObstacle] = useState<Obstacle>();
  // The camera reports the same code on every frame, faster than state changes.
  const deafUntil = useRef(0);
  const finding = route.params.purpose === 'find';

  async function handle(code: string): Promise<void> {
    if (Date.now() < deafUntil.current) return;
    deafUntil.current = Infinity;
    haptics.succeed();
    const matches = findByCode(items, code);
    if (finding && matches.length > 0) open(matches);
    else if (await mayAdd(code)) setBarcode(code);
    else deafUntil.current = Date.now() + PAUSE_MS;
  }

  function scanAgain(): void {
    deafUntil.current = 0;
    setBarcode(undefined);
  }

  const toForm = (photoKeys?: string[]): void =>
    navigation.dispatch(
      StackActions.replace('ItemForm', { barcode, photoKeys }),
    );

  const title = finding ? 'Scan to find' : 'Scan a code';
  if (finding && obstacle) {
    return (
      <ModalScreen title={title}>
        <ObstacleBanner
          {...obstacle}
          instead="type the code into the search field"
        />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen title={title}>
      {!barcode && !obstacle && (
        <Viewfinder
          onCode={handle}
          onUnavailable={reason => setObstacle({ source: 'camera', reason })}
        />
      )}
      {barcode ? (
        <Card>
          <Row
            strong
            solidIcon
            icon={finding ? 'help' : 'check-bold'}
            hue={finding ? 'grey' : 'green'}
            title={finding ? 'Nothing of yours has this code' : 'Code read'}
            subtitle={barcode}
          />
          <ActionRow
            icon="barcode-scan"
            label="Scan again"
            onPress={scanAgain}
          />
        </Card>
      ) : null}
      {(barcode || obstacle) && (
        <PhotoStart
          title="Add it with a photo"
          earlierObstacle={obstacle}
          onPhotos={toForm}
        />
      )}
      {(barcode || !finding) && (
        <Card>
          <ManualStart onPress={() => toForm()} />
        </Card>
      )}
    </ModalScreen>
  );
}
