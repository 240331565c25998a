import { formatDay, spanText } from '../../basics/dates';
import { listWords } from '../../basics/text';
import { careOf, kindOf } from '../../catalogue';
import { missingProof } from '../lists';

import { type AdviceFacts, warrantyUntil } from './facts';

export const TOPIC_LABELS = {
  maintenance: 'Maintenance',
  storage: 'Storage',
  resale: 'Resale',
  insurance: 'Insurance',
  planning: 'Planning',
};
export type Topic = keyof typeof TOPIC_LABELS;

interface Tip {
  topic: Topic;
  text: string;
}

/** Worth this many average items, it may pass a policy's single-item limit. */
const HIGH_VALUE_MULTIPLE = 3;

function insuranceTip(facts: AdviceFacts): string | null {
  const { item, kind, averageMinor, valueMinor, money } = facts;
  if (!valueMinor || valueMinor < (averageMinor ?? 0)) return null;

  const missing = missingProof(item, kind);
  const proof =
    missing.length > 0
      ? `Add its ${listWords(missing)} to help prove a claim.`
      : 'Keep a photo of the receipt with it to help prove a claim.';

  if (!averageMinor || valueMinor < averageMinor * HIGH_VALUE_MULTIPLE) {
    return proof;
  }
  return `At ${money(valueMinor)} it is one of your more valuable things, so check your policy’s limit for a single item. ${proof}`;
}

function planningTip(facts: AdviceFacts): string | null {
  const { item, yearsLeft, money } = facts;
  const newPrice = facts.replacementMinor;
  const willBeReplaced =
    !facts.idle && !item.sentimental && item.status !== 'for_sale';
  if (!newPrice || yearsLeft === null || !willBeReplaced) return null;

  const months = Math.round(yearsLeft * 12);
  if (months < 2) {
    return `It has reached its expected life. Have about ${money(newPrice)} ready for the next one.`;
  }
  const monthly = money(Math.ceil(newPrice / months));
  const span = spanText(Math.round(yearsLeft * 365));
  return `Set aside ${monthly} a month to have ${money(newPrice)} for the next one in about ${span}.`;
}

/** Practical suggestions, leaving out the topics that do not apply. */
export function tipsFor(facts: AdviceFacts): Tip[] {
  const { item } = facts;
  const care = careOf(kindOf(item, facts), facts.kind);
  const warranty = warrantyUntil(facts);
  const texts: Record<Topic, string | null> = {
    maintenance: warranty
      ? `${care.maintenance} Report faults before the warranty ends on ${formatDay(warranty)}.`
      : care.maintenance,
    storage: care.storage,
    resale: item.sentimental ? null : care.resale,
    insurance: insuranceTip(facts),
    planning: planningTip(facts),
  };
  return (Object.keys(texts) as Topic[]).flatMap(topic => {
    const text = texts[topic];
    return text ? [{ topic, text }] : [];
  });
}
