import { plural } from '../../basics/text';
import { estimateValue } from '../../belongings/estimate';
import { describeGarment } from '../../catalogue';
import { isGarment } from '../../schemas';
import { createStylist } from '../../wardrobe/stylist';
import { described, type Finding, type Question } from '../finding';
import { roughly } from '../wording';

import { noteShowing } from './notes';
import { replace } from './planning';

/** What the kind of thing that a question names costs new. */
export function typicalPrice(
  question: Question,
): { amountMinor: number; sentence: string } | null {
  const { currency, today } = question.home;
  const kind = question.query.filters
    .flatMap(filter => (filter.by === 'name' ? filter.terms : []))
    .flatMap(term => term.kinds?.[0] ?? [])
    .at(-1);
  const price =
    kind &&
    estimateValue({ name: kind.name, kindId: kind.id, currency, today })
      ?.replacement;
  if (!price) return null;
  const [usual, low, high] = [
    price.amountMinor,
    price.lowMinor,
    price.highMinor,
  ].map(minor => roughly(question, minor));
  return {
    amountMinor: price.amountMinor,
    sentence: `New, ${kind.plural} typically cost about ${usual} (${low} to ${high}).`,
  };
}

export function buy(question: Question): Finding {
  const { items, everything, home, query } = question;
  const price = typicalPrice(question);
  if (price) {
    return {
      sentences: [
        `I cannot choose for you, but you have ${described(question)}.`,
        price.sentence,
      ],
      items,
      noteOf: noteShowing(['uses'], question),
      isPartial: true,
    };
  }
  if (query.filters.length === 0 && !query.fields.includes('labels'))
    return replace(question);

  const garments = everything.filter(isGarment);
  const best = createStylist(
    { ...question, garments },
    home.today,
  ).bestAddition();
  return {
    sentences: [
      best
        ? `The staple that would add most to your closet: ${describeGarment(best)}. It would make ${plural(best.newOutfits, 'new outfit')}.`
        : 'I see no staple that would add an outfit to your closet.',
    ],
  };
}
