import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'es-toolkit/array';

import { plural } from '@almirah/core/basics/text';
import { type Clothing, type Garment, MAX_PIECES } from '@almirah/core/schemas';
import { logUses } from '@almirah/core/wardrobe/calendar';

import { type Selection, SelectionBar, useToast } from '../../../components';
import { useAccount, useSave, useToday } from '../../../hooks';
import { useItemActions } from '../../../shared/items';
import { useWearing } from '../../../shared/looks';
import { useIntake } from '../../intake';
import { useCloset } from '../hooks/useCloset';

import { LabelsSheet } from './LabelsSheet';

export function ClosetSelectionBar({
  selection,
  shown,
}: {
  selection: Selection;
  shown: readonly Garment[];
}): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const intake = useIntake();
  const toast = useToast();
  const today = useToday();
  const account = useAccount();
  const { wear } = useWearing();
  const { archive, confirmDelete } = useItemActions();
  const [editing, setEditing] = useState(false);

  const garments = useCloset().filter(({ id }) => selection.ids.has(id));
  const hidden = difference(garments, shown);
  const itemIds = garments.map(({ id }) => id);
  const pieces = plural(garments.length, 'piece');
  const washed =
    garments.length > 0 && garments.every(({ clothing }) => clothing.inLaundry);

  function setLabels(labels: Partial<Clothing>, outcome: string): void {
    void intake.correct(garments, { clothing: labels }, `${pieces} ${outcome}`);
    selection.stop();
  }

  // A few pieces are a look, and go on the calendar too. More are only counted.
  function markWorn(): void {
    if (itemIds.length <= MAX_PIECES) {
      void wear({ itemIds });
    } else {
      const { changes, undo } = logUses(itemIds, today, account.records());
      void save(changes, { message: `${pieces} worn today`, undo });
    }
    selection.stop();
  }

  function startOutfit(): void {
    if (itemIds.length > MAX_PIECES)
      return toast(`An outfit has up to ${MAX_PIECES} pieces`);
    navigation.navigate('OutfitBuilder', { itemIds });
    selection.stop();
  }

  return (
    <>
      <SelectionBar
        count={garments.length}
        hidden={hidden.length}
        onCancel={selection.stop}
        actions={[
          { label: 'Worn', icon: 'check-circle-outline', onPress: markWorn },
          {
            label: washed ? 'Clean' : 'Laundry',
            icon: washed ? 'hanger' : 'washing-machine',
            onPress: () =>
              setLabels(
                { inLaundry: !washed },
                washed ? 'back from the laundry' : 'sent to the laundry',
              ),
          },
          {
            label: 'Edit',
            icon: 'pencil-outline',
            onPress: () => setEditing(true),
          },
          {
            label: 'Outfit',
            icon: 'tshirt-crew-outline',
            onPress: startOutfit,
          },
          {
            label: 'Add to a list',
            icon: 'playlist-plus',
            onPress: () => navigation.navigate('AddToList', { itemIds }),
          },
          {
            label: 'Archive',
            icon: 'archive-outline',
            onPress: async () => (await archive(garments)) && selection.stop(),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            destructive: true,
            onPress: async () =>
              (await confirmDelete(union(hidden, garments))) &&
              selection.stop(),
          },
        ]}
      />
      {editing && (
        <LabelsSheet
          title={`Edit ${pieces}`}
          garments={garments}
          onSave={labels => setLabels(labels, 'updated')}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
