import { pick } from 'es-toolkit/object';

import type { Conditions } from '../../../wardrobe/stylist';
import { dressingBook, weatherAt } from '../words/dressing';
import type { Tag } from '../words/tags';

import { isNoun, type Sentence } from './sentence';

/** "A wedding next weekend" is a wedding, and "the gym after work" is the gym. */
const givesWay = ({ text, lead }: Tag, { occasion }: Conditions): boolean =>
  (occasion !== undefined && /^(after|before)$/.test(lead)) ||
  /^smart$|(weekend|holiday|vacation|trip|lunch|day off)$/.test(text);

/** Takes the words for the weather and the occasion, but not "my rain jacket". */
export function readConditions(s: Sentence): Conditions {
  const conditions: Conditions = {};
  s.tags.forEach((tag, at) => {
    const next = s.tags[at + 1];
    const said = dressingBook().get(
      tag.text.replace(/^(in|over|during|this|next) (the )?/, ''),
    );
    if (
      tag.number !== undefined &&
      /^(degrees|c|f|celsius|fahrenheit)$/.test(tag.after)
    ) {
      conditions.weather = weatherAt(tag.number, s.says('f', 'fahrenheit'));
      s.take(tag, next);
    } else if (said && !(tag.before === 'my' && next && isNoun(next))) {
      s.take(tag);
      // "A work party" is a party, and "it is cold, so a warm one" is cold.
      if (!s.takeDenial(tag) && !(conditions.occasion && givesWay(tag, said)))
        Object.assign(conditions, said, pick(conditions, ['weather']));
    }
  });
  return conditions;
}
