import { keyBy } from 'es-toolkit/array';

import { localDay } from '@almirah/core/basics/dates';
import { acceptValues, suggestValues } from '@almirah/core/belongings/estimate';
import type {
  Category,
  Change,
  Figure,
  Item,
  PictureResponse,
  StickerStyle,
} from '@almirah/core/schemas';
import { closetOf } from '@almirah/core/wardrobe/closet';
import { createStylist } from '@almirah/core/wardrobe/stylist';
import {
  createTrip,
  type Itinerary,
  looksFor,
  packLooks,
} from '@almirah/core/wardrobe/trips';

import type { Account } from '../harness/account';

import { daysAgo } from './history';
import { receiptPicture } from './receipt';

const WITH_RECEIPT = ['Laptop', 'Television', 'Dining chair'];
const STICKERS: Record<string, StickerStyle> = {
  'Mirrorless camera': 'cartoon',
  'First teddy bear': 'watercolour',
  'Mustard jacket': 'cartoon',
  'Chelsea boots': 'outline',
};
const FIGURE: Figure = {
  build: 'feminine',
  size: 'm',
  shape: 'hourglass',
  tone: 'caramel',
  hair: 'wavy',
  hairColour: 'dark-brown',
  scarfColour: 'navy',
  beard: false,
};

function packedTrip(items: Item[]): Change {
  const today = localDay();
  const garments = closetOf(items);
  const stylist = createStylist(
    {
      garments,
      daysUsed: () => [],
      outfits: [],
      calendarEntries: [],
      dismissedLooks: [],
    },
    today,
  );
  const itinerary: Itinerary = {
    date: daysAgo(-12),
    forecast: { weather: 'mild', rain: false },
    looks: looksFor(['casual', 'work', 'party', 'casual']),
  };
  const looks = packLooks(
    { stylist, garments, dismissedLooks: [], today },
    itinerary,
  );
  const alsoTaking = items.filter(({ name }) => name === 'Headphones');
  return createTrip(
    { ...itinerary, looks },
    'Lisbon',
    alsoTaking.map(({ id }) => id),
  );
}

async function addReceipt(account: Account, item: Item): Promise<void> {
  const key = await account.upload(await receiptPicture(item));
  await account.patch(`/items/${item.id}`, {
    papers: [{ key, name: 'Receipt' }],
  });
}

async function addSticker(account: Account, item: Item): Promise<void> {
  const style = STICKERS[item.name];
  const { key } = await account.post<PictureResponse>('/ai/sticker', {
    key: item.photoKeys[0],
    style,
  });
  await account.post('/stickers', { itemId: item.id, style, imageKey: key });
}

/** What an owner makes of their things: estimates, a trip, receipts, stickers and a figure. */
export async function liveIn(account: Account): Promise<void> {
  const items = await account.list('/items');
  const categories = await account.list<Category>('/categories');
  const estimates = suggestValues(items, {
    categories: keyBy(categories, ({ id }) => id),
    today: localDay(),
  });
  const named = (names: string[]): Item[] =>
    items.filter(({ name }) => names.includes(name));

  await Promise.all([
    ...named(Object.keys(STICKERS)).map(item => addSticker(account, item)),
    ...named(WITH_RECEIPT).map(item => addReceipt(account, item)),
    account.apply([
      { op: 'settings', fields: { figure: FIGURE } },
      ...acceptValues(estimates).changes,
      ...(items.some(item => item.clothing) ? [packedTrip(items)] : []),
    ]),
  ]);
}
