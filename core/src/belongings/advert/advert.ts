import { formatMoney } from '../../basics/money';
import { COLOUR_LABELS } from '../../catalogue';
import type { Item } from '../../schemas';
import { CONDITION_LABELS } from '../browse';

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

export function advertText(item: PublicFacts, locale: string): string {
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
