import { COLOUR_LABELS } from '../garments';
import { CONDITION_LABELS } from '../inventory';
import { formatMoney } from '../money';
import type { Item } from '../schemas';

/** All that a buyer may see. Nothing else of an item can reach a listing. */
type PublicFacts = Pick<
  Item,
  | 'name'
  | 'brand'
  | 'model'
  | 'condition'
  | 'clothing'
  | 'resaleValueMinor'
  | 'currency'
>;

export function listingText(item: PublicFacts, locale: string): string {
  const colour = item.clothing?.colour;
  const facts = {
    Brand: item.brand,
    Model: item.model,
    Colour: colour && COLOUR_LABELS[colour],
    Condition: CONDITION_LABELS[item.condition],
    Price:
      item.resaleValueMinor !== null &&
      formatMoney(item.resaleValueMinor, item.currency, locale, 'trim'),
  };
  const lines = Object.entries(facts).flatMap(([label, value]) =>
    value ? `${label}: ${value}` : [],
  );
  return [`For sale: ${item.name}`, ...lines].join('\n');
}
