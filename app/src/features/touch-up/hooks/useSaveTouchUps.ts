import { useNavigation } from '@react-navigation/native';

import { saveTouchUp, touchUpOf } from '@almirah/core/belongings/labelling';
import type { Undoable } from '@almirah/core/records';
import {
  type CutoutOptions,
  cutoutResponseSchema,
  cutoutSourceOf,
  type Item,
  showsOriginal,
} from '@almirah/core/schemas';

import { useToast } from '../../../components';
import { useAccount, useRequest, useSave } from '../../../hooks';

interface Saving {
  busy: boolean;
  saveTouchUps(edits: CutoutOptions, isChanged: boolean): void;
  /** Absent unless this is the photo that the closet would show cut out. */
  showOriginal?(): void;
}

/** Each way of finishing closes the screen, unless it fails. */
export function useSaveTouchUps(item: Item, photo: string): Saving {
  const { api } = useAccount();
  const save = useSave();
  const toast = useToast();
  const navigation = useNavigation();
  const [cover = photo] = item.photoKeys;
  const source = cutoutSourceOf(item);
  // The closet shows one of a garment's photos. Others are cut out for stickers.
  const isShown = item.clothing !== null && [cover, source].includes(photo);

  async function finish(
    { changes, undo }: Undoable,
    message: string,
  ): Promise<void> {
    if (await save(changes, { message, undo })) navigation.goBack();
  }

  const { run, busy } = useRequest(
    async (signal, edits: CutoutOptions) => {
      const cutout = await api.post(
        '/ai/cutout',
        { key: photo, ...edits },
        cutoutResponseSchema,
        { signal },
      );
      const touchUp = { photo, edits, useOriginal: false };
      const edit = saveTouchUp(item, touchUp, isShown ? cutout : undefined);
      await finish(edit, 'Cut-out saved');
    },
    { onError: error => toast(error.message) },
  );

  function showOriginal(): void {
    const touchUp = { ...touchUpOf(item, cover), useOriginal: true };
    void finish(saveTouchUp(item, touchUp), 'Using the original photo');
  }

  return {
    busy,
    // A cut-out may hold a mend whose strokes are not known, so is not made again.
    saveTouchUps: (edits, isChanged) =>
      isChanged || source !== photo ? run(edits) : navigation.goBack(),
    showOriginal: isShown && !showsOriginal(item) ? showOriginal : undefined,
  };
}
