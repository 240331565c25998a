import { type Day, daysBetween, formatDay, spanText } from '../../basics/dates';
import { formatMoney } from '../../basics/money';
import { capitalise, plainWords } from '../../basics/text';
import { COLOUR_LABELS, readLabels } from '../../catalogue';
import type { Condition, Item } from '../../schemas';

/** All that a buyer may see. Nothing else of an item can reach a listing. */
type PublicFacts = Pick<
  Item,
  | 'name'
  | 'brand'
  | 'model'
  | 'quantity'
  | 'condition'
  | 'clothing'
  | 'purchaseDate'
  | 'warrantyEnd'
  | 'resaleValueMinor'
  | 'currency'
>;

const STATES: Record<Condition, string> = {
  new: 'in new condition',
  good: 'in good condition',
  fair: 'in fair condition, with some wear',
  poor: 'well worn and sold as seen',
};

/** A space around each Latin word and number, so that "GE" is not in "fridge". */
function spaced(text: string): string {
  return plainWords(text)
    .replace(/[a-z]+|\d+/g, ' $& ')
    .replace(/ +/g, ' ');
}

/** The make, model and colour go before the name, unless it has them already. */
function titleOf({ name, brand, model, clothing }: PublicFacts): string {
  const colour =
    clothing?.colour && COLOUR_LABELS[clothing.colour].toLowerCase();
  const lacking = [brand, model, !readLabels(name).colour && colour].filter(
    word => word && !spaced(name).includes(spaced(word)),
  );
  // "Film camera" loses its capital after a make, and "MacBook Air" keeps it.
  const isPlain = name === capitalise(name.toLowerCase());
  if (lacking.length === 0) return name;
  return capitalise(
    [...lacking, isPlain ? name.toLowerCase() : name].join(' '),
  );
}

export function advertText(
  item: PublicFacts,
  locale: string,
  today: Day,
): string {
  const { quantity, purchaseDate, warrantyEnd, resaleValueMinor } = item;
  const price =
    !!resaleValueMinor &&
    formatMoney(resaleValueMinor, item.currency, locale, 'trim');
  const title = `${titleOf(item)}${quantity > 1 ? `, set of ${quantity}` : ''}`;
  const owned = purchaseDate ? daysBetween(purchaseDate, today) : 0;
  const paragraphs = [
    [title, price && `– ${price}`],
    [
      `For sale, ${STATES[item.condition]}.`,
      owned > 0 &&
        `I’ve had ${quantity > 1 ? 'them' : 'it'} for ${spanText(owned)}.`,
      warrantyEnd &&
        warrantyEnd > today &&
        `Still under warranty until ${formatDay(warrantyEnd, 'longMonthYear')}.`,
    ],
    [
      price
        ? `Asking ${price}${quantity > 1 ? ' for the set' : ''}, or a near offer.`
        : 'Offers welcome.',
      'Message me with any questions.',
    ],
  ];
  return paragraphs.map(parts => parts.filter(Boolean).join(' ')).join('\n\n');
}
