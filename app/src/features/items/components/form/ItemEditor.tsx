import { type ReactElement, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { ScrollView } from 'react-native';

import {
  Button,
  Card,
  Icon,
  ModalScreen,
  Row,
  useToast,
} from '../../../../components';
import { useServices } from '../../../../services';
import { useEstimate } from '../../form/useEstimate';
import { useItemForm } from '../../form/useItemForm';
import { useSaveItem } from '../../form/useSaveItem';
import {
  categoryOf,
  type FormContext,
  type ItemValues,
  type Origin,
} from '../../form/values';

import { NameAndPlace, Purchase } from './Basics';
import { GarmentFields } from './GarmentFields';
import { IdentifyNotice } from './IdentifyNotice';
import { MoreFields } from './MoreFields';
import { PhotoTiles } from './PhotoTiles';
import { ValueFields } from './ValueFields';

/** What the form was opened to do, which it starts at once. */
export type Task = 'story';

interface Props {
  initialValues: ItemValues;
  context: FormContext;
  origin?: Origin;
  task?: Task;
  onAnother: (saved: ItemValues) => void;
}

export function ItemEditor({
  initialValues,
  context,
  origin,
  task,
  onAnother,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const toast = useToast();
  const scroller = useRef<ScrollView>(null);
  const form = useItemForm(
    initialValues,
    context,
    useSaveItem(origin, context),
  );
  const estimating = useEstimate(form);
  const [addingPhotos, setAddingPhotos] = useState(false);
  const busy = form.saving || addingPhotos;
  const { values } = form;
  const isClothing = categoryOf(values, context)?.isClothing;
  const captured = !origin && Boolean(values.photoKeys[0] ?? values.barcode);

  // Nothing that a scan or a draft has filled in stays out of sight.
  const [unfolded, setUnfolded] = useState(origin !== undefined);
  const { brand, model, barcode, condition } = values;
  if (!unfolded && (brand || model || barcode || condition !== 'good'))
    setUnfolded(true);

  async function save(then: (id: string) => void): Promise<void> {
    if (!form.check()) {
      if (values.name.trim() === '') scroller.current?.scrollTo({ y: 0 });
      else toast('Check the marked fields');
      return;
    }
    const id = await form.submit();
    if (!id) return;
    haptics.succeed();
    then(id);
  }

  // An edit returns to wherever it began, such as a try-on or a review.
  function finish(id: string): void {
    if (origin?.editing) navigation.goBack();
    else navigation.navigate('ItemDetail', { id });
  }

  function addAnother(): void {
    toast(`${values.name.trim()} saved`);
    onAnother(values);
  }

  return (
    <ModalScreen
      title={origin?.editing ? 'Edit item' : 'New item'}
      dirty={form.dirty || captured}
      scrollRef={scroller}
      confirm={{
        label: 'Save',
        busy,
        onPress: () => save(finish),
      }}
    >
      <PhotoTiles form={form} onAdding={setAddingPhotos} />
      <IdentifyNotice form={form} />
      <NameAndPlace form={form} autoFocus={!origin && !captured} />
      <Purchase form={form} priceWanted={estimating.priceWanted} />
      <ValueFields form={form} unfolded={unfolded} estimating={estimating} />
      {isClothing && <GarmentFields form={form} />}
      {unfolded ? (
        <>
          <MoreFields form={form} focusStory={task === 'story'} />
          {!isClothing && <GarmentFields optional form={form} />}
        </>
      ) : (
        <Card>
          <Row
            title="More details"
            subtitle="Condition, brand, warranty, notes, story"
            chevron={false}
            trailing={<Icon name="chevron-down" tone="faint" />}
            onPress={() => setUnfolded(true)}
          />
        </Card>
      )}
      {!origin?.editing && (
        <Button
          variant="tinted"
          label="Save and add another"
          disabled={busy}
          onPress={() => save(addAnother)}
        />
      )}
    </ModalScreen>
  );
}
