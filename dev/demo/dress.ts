import { create } from '@almirah/core/records';
import type { Change, Create, Room } from '@almirah/core/schemas';
import { drawingAspect } from '@almirah/core/wardrobe/drawing';

import type { Account } from '../harness/account';

import { GARMENTS, IN_LAUNDRY, OUTFITS } from './garments';
import { bought, daysAgo } from './history';
import { garmentPicture } from './pictures';
import { seededRandom } from './random';

/** A year of wearing the saved outfits on most days, and two plans ahead. */
function diary(
  outfits: Create<'outfits'>[],
  garments: Create<'items'>[],
): Change[] {
  const random = seededRandom(7);
  const boughtOn = new Map(
    garments.map(({ id, fields }) => [id, fields.purchaseDate!]),
  );
  const pastDays = Array.from({ length: 365 }, (_, index) => index + 1).filter(
    () => random.below(5) > 0,
  );

  return [-5, -2, ...pastDays].flatMap(ago => {
    const date = daysAgo(ago);
    const { id: outfitId, fields } = random.pick(outfits);
    const itemIds = fields.itemIds!;
    if (itemIds.some(id => boughtOn.get(id)! > date)) return [];
    return create('calendarEntries', {
      date,
      itemIds,
      outfitId,
      state: ago < 0 ? 'planned' : 'worn',
    });
  });
}

/** The demo home's drawn closet, with its outfits and calendar. */
export async function dress(account: Account): Promise<void> {
  const bedroom = (await account.list<Room>('/rooms')).find(
    ({ name }) => name === 'Bedroom',
  );
  const garments = await Promise.all(
    GARMENTS.map(
      async (
        [name, type, colour, price, season = 'all', pattern = 'solid'],
        index,
      ) => {
        const key = await account.upload(
          await garmentPicture({ type, colour, pattern }),
        );
        return create('items', {
          name,
          roomId: bedroom?.id,
          photoKeys: [key],
          clothing: {
            type,
            colour,
            season,
            pattern,
            inLaundry: IN_LAUNDRY.includes(name),
            cutoutKey: key,
            cutoutAspect: drawingAspect({ type }),
          },
          ...bought(daysAgo(45 + index * 17), price),
        });
      },
    ),
  );
  const outfits = OUTFITS.map(([name, occasion, pieces]) =>
    create('outfits', {
      name,
      occasion,
      itemIds: pieces.map(
        piece => garments.find(({ fields }) => fields.name === piece)!.id,
      ),
    }),
  );
  await account.apply([...garments, ...outfits, ...diary(outfits, garments)]);
}
