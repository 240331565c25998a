import { median } from 'es-toolkit/math';

import type { Day } from '../../basics/dates';
import { estimateValue } from '../../belongings/estimate';
import { traitsOf } from '../../catalogue';
import {
  type Garment,
  isOwned,
  type Occasion,
  type Weather,
} from '../../schemas';
import { garmentTypeOf, idsOf, type Piece } from '../pieces';
import type { Stylist, Wardrobe } from '../stylist';

import { daysFor } from './days';
import { type Likeness, piecesLike } from './likeness';
import { bestOf, matchesIn, pairUp } from './looks';
import { type Verdict, verdictOn } from './verdict';
import { type LikelyWears, likelyWears } from './wears';

type Priced = Piece & Partial<Pick<Garment, 'purchasePriceMinor' | 'currency'>>;

interface Shopper extends Pick<Wardrobe, 'daysUsed'> {
  garments: readonly Priced[];
  stylist: Stylist;
  currency: string;
  today: Day;
}

export interface Weighing extends Verdict {
  /** Good looks that nothing owned already makes. Null if it cannot be styled. */
  newLooks: number | null;
  /** The owned pieces that it would be worn with. */
  bestLooks: { itemIds: string[]; weather: Weather; occasion: Occasion }[];
  alike: { itemId: string; likeness: Likeness }[];
  /** Null for a piece that there is nothing to wear with. */
  wears: LikelyWears | null;
  /** What such a piece costs new. The cost per wear uses it if no price is given. */
  typicalPriceMinor: number | null;
  costPerWearMinor: number | null;
}

const SHOWN = { looks: 3, alike: 4 };
/** It takes this many prices to know what an owner usually pays. */
const FEWEST_PRICES = 3;

function whyUnstyled(wanted: Piece): string | null {
  const { type, colour, department } = traitsOf(wanted);
  if (!type) return 'Say what kind of piece it is, such as a shirt or boots.';
  if (department === 'children')
    return 'It seems to be a child’s, and only adults’ looks are counted.';
  if (daysFor(wanted).length === 0)
    return 'It is not part of a look for going out, so there are none to count.';
  return colour ? null : 'Give its colour, to see what it goes with.';
}

function dearnessOf(
  wanted: Piece,
  priceMinor: number | null,
  typicalMinor: number | null,
  { garments, currency }: Shopper,
): { times: number; than: string } | null {
  if (priceMinor === null) return null;
  const paid = garments
    .filter(
      it =>
        it.currency === currency && garmentTypeOf(it) === garmentTypeOf(wanted),
    )
    .flatMap(it => it.purchasePriceMinor || []);
  if (paid.length >= FEWEST_PRICES)
    return { times: priceMinor / median(paid), than: 'what you usually pay' };
  return typicalMinor
    ? { times: priceMinor / typicalMinor, than: 'the usual price' }
    : null;
}

/** What a piece in a shop would add to a closet. Its price is in the owner's currency. */
export function weighUp(
  wanted: Piece,
  shopper: Shopper,
): (priceMinor: number | null) => Weighing {
  const { garments, stylist, daysUsed, currency, today } = shopper;
  const owned = garments.filter(it => isOwned(it) && it.status !== 'for_sale');
  const closet = owned.filter(
    piece => !piece.clothing.skipSuggestions && daysFor(piece).length > 0,
  );
  const alike = garmentTypeOf(wanted) ? piecesLike(wanted, owned) : [];
  const twin = alike.find(
    it => it.likeness === 'twin' && closet.includes(it.piece),
  )?.piece;
  const typicalPriceMinor =
    estimateValue({ ...wanted, condition: 'new', currency, today })?.replacement
      .amountMinor ?? null;
  const known = {
    alike: alike
      .slice(0, SHOWN.alike)
      .map(({ piece, likeness }) => ({ itemId: piece.id, likeness })),
    typicalPriceMinor,
  };

  const reason = whyUnstyled(wanted);
  if (reason) {
    const none = { newLooks: null, wears: null, costPerWearMinor: null };
    return () => ({
      verdict: 'unknown',
      reason,
      bestLooks: [],
      ...none,
      ...known,
    });
  }

  const pairing = pairUp(wanted, closet, stylist);
  const likely = likelyWears(wanted, pairing, closet, daysUsed, today);
  const wears = pairing.looks.length > 0 ? likely : null;
  const bestLooks = bestOf(pairing.looks, SHOWN.looks).map(
    ({ pieces, day: { weather, occasion } }) => ({
      itemIds: idsOf(pieces.filter(it => it !== wanted)),
      weather,
      occasion,
    }),
  );

  // A price is typed a digit at a time, and changes none of the above.
  return priceMinor => {
    const costMinor = priceMinor ?? typicalPriceMinor;
    const dearness = dearnessOf(wanted, priceMinor, typicalPriceMinor, shopper);
    return {
      ...verdictOn({ pairing, twin, wearsAYear: likely.aYear, dearness }),
      ...known,
      newLooks: twin ? 0 : matchesIn(pairing),
      bestLooks,
      wears,
      costPerWearMinor:
        wears && costMinor !== null
          ? Math.round(costMinor / (wears.aYear * wears.years))
          : null,
    };
  };
}
