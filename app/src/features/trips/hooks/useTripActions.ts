import { useNavigation } from '@react-navigation/native';
import { randomInt } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import { plural } from '@almirah/core/basics/text';
import {
  deleteTrip,
  emptied,
  plansOf,
  type Trip,
} from '@almirah/core/wardrobe/trips';

import { type Action, useConfirm, useToast } from '../../../components';
import { useAccount, useRows, useSave } from '../../../hooks';

import { usePack, useSaveTrip } from './usePacking';

const SEEDS = 1000;

export function useTripActions(
  trip: Trip,
): Record<'edit' | 'packAgain' | 'remove', Action> {
  const navigation = useNavigation();
  const account = useAccount();
  const entries = useRows('calendarEntries');
  const save = useSave();
  const saveTrip = useSaveTrip();
  const pack = usePack(trip);
  const confirm = useConfirm();
  const toast = useToast();

  async function packAgain(): Promise<void> {
    const blank = { ...trip, looks: trip.looks.map(emptied) };
    const looks = pack(blank, { seed: randomInt(SEEDS) });
    if (isEqual(looks, trip.looks)) toast('No better way to pack was found');
    else await saveTrip(trip, { looks }, 'New looks chosen');
  }

  async function remove(): Promise<void> {
    const plans = plansOf(trip, entries).length;
    const also =
      plans > 0 ? ` and ${plural(plans, 'plan')} on your calendar` : '';
    const confirmed = await confirm({
      title: `Delete ${trip.title}?`,
      message: `This deletes its packing list${also}. It cannot be undone.`,
      action: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    navigation.goBack();
    await save(deleteTrip(trip, account.records()), {
      message: 'Trip deleted',
    });
  }

  return {
    edit: {
      label: 'Edit trip',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TripForm', { id: trip.id }),
    },
    packAgain: {
      label: 'Choose new looks',
      icon: 'shuffle-variant',
      onPress: packAgain,
    },
    remove: {
      label: 'Delete trip',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: remove,
    },
  };
}
