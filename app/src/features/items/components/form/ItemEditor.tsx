import { type ReactElement, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { ScrollView } from 'react-native';

import { Button, ModalScreen, useToast } from '../../../../components';
import { useServices } from '../../../../services';
import { useItemForm } from '../../form/useItemForm';
import { useSaveItem } from '../../form/useSaveItem';
import {
  type FormContext,
  type ItemValues,
  type Origin,
} from '../../form/values';

import { ItemFields } from './ItemFields';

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
  const { form, dirty, saving, submit } = useItemForm(
    initialValues,
    context,
    useSaveItem(origin, context),
  );

  const [addingPhotos, setAddingPhotos] = useState(false);
  const busy = saving || addingPhotos;
  const { values } = form;

  const captured = !origin && Boolean(values.photoKeys[0] ?? values.barcode);

  async function save(then: (id: string) => void): Promise<void> {
    if (!form.check()) {
      if (values.name.trim() === '') scroller.current?.scrollTo({ y: 0 });
      else toast('Check the marked fields');
      return;
    }
    const id = await submit();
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
      dirty={dirty || captured}
      scrollRef={scroller}
      confirm={{
        label: 'Save',
        busy,
        onPress: () => save(finish),
      }}
    >
      <ItemFields
        form={form}
        startsUnfolded={origin !== undefined}
        focus={origin || captured ? task : 'name'}
        onAddingPhotos={setAddingPhotos}
      />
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
