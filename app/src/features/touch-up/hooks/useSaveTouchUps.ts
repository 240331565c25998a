import { useNavigation } from '@react-navigation/native';

import { update } from '@almirah/core/records';
import {
  type CutoutOptions,
  cutoutResponseSchema,
  type Item,
} from '@almirah/core/schemas';
import { type ShownCutout, shownCutout } from '@almirah/core/wardrobe/closet';

import { useToast } from '../../../components';
import { useAccount, useRequest, useSave } from '../../../hooks';

import { useTouchUps } from './useTouchUps';

interface Saving {
  busy: boolean;
  saveTouchUps(touchUps: CutoutOptions): void;
  /** Absent unless the closet shows a cut-out of this photo. */
  showOriginal?(): void;
}

/** Each way of finishing closes the screen, unless it fails. */
export function useSaveTouchUps(item: Item, photoKey: string): Saving {
  const { api } = useAccount();
  const save = useSave();
  const toast = useToast();
  const navigation = useNavigation();
  const [, remember] = useTouchUps(photoKey);
  // The closet shows a garment's first photo. Others are cut out for stickers.
  const garment = item.photoKeys[0] === photoKey ? item.clothing : null;

  async function show(clothing: ShownCutout, message: string): Promise<void> {
    if (garment) {
      const { cutoutKey, cutoutAspect } = garment;
      const before = { clothing: { cutoutKey, cutoutAspect } };
      const saved = await save([update('items', item.id, { clothing })], {
        message,
        undo: [update('items', item.id, before)],
      });
      if (!saved) return;
    }
    navigation.goBack();
  }

  const { run, busy } = useRequest(
    async (signal, touchUps: CutoutOptions) => {
      const cutout = await api.post(
        '/ai/cutout',
        { key: photoKey, ...touchUps },
        cutoutResponseSchema,
        { signal },
      );
      await remember(touchUps);
      await show(shownCutout(cutout), 'Cut-out saved');
    },
    { onError: error => toast(error.message) },
  );

  return {
    busy,
    saveTouchUps: run,
    showOriginal: garment?.cutoutKey
      ? () =>
          show(
            { cutoutKey: null, cutoutAspect: null },
            'Using the original photo',
          )
      : undefined,
  };
}
