import { plural } from '../../basics/text';
import {
  type AdviceFacts,
  adviseOn,
  tipsFor,
  type Topic as TipTopic,
  type Verdict,
} from '../../belongings/advice';
import type { Item } from '../../schemas';
import { type Finding, type Note, valueOf } from '../finding';
import type { Question } from '../question';

/** The fact that was asked for, which the verdict may not mention. */
function factOn(
  { item, money, resaleMinor, replacementMinor }: AdviceFacts,
  verdict: Verdict,
  about?: TipTopic,
): string | null {
  if (about === 'resale' && verdict === 'keep' && resaleMinor) {
    return item.sentimental
      ? null
      : `It would fetch about ${money(resaleMinor)}.`;
  }
  if (about === 'planning' && verdict !== 'replace' && replacementMinor) {
    return `A new one would cost about ${money(replacementMinor)}.`;
  }
  if (about !== 'insurance') return null;
  return `It has ${item.insuranceNote ? 'a' : 'no'} policy note.`;
}

/** Advice on things that were asked about by name, as their screens give it. */
export function adviceOn(question: Question, about?: TipTopic): Finding {
  const { items, factsOf } = question;
  const [first] = items;
  if (!first) return { sentences: [] };

  const advice = adviseOn(factsOf(first));
  const tip = tipsFor(factsOf(first)).find(({ topic }) => topic === about);
  const asksForVerdict = !about || about === 'resale' || about === 'planning';
  const verdicts = new Set(items.map(item => adviseOn(factsOf(item)).verdict));
  const step = (['sell', 'donate'] as const).find(
    verdict => asksForVerdict && verdicts.size === 1 && verdicts.has(verdict),
  );
  const verdict =
    items.length > 1
      ? `Here is my advice on ${plural(items.length, 'item')} of that name.`
      : `${advice.headline}. ${advice.reason}.`;
  const tipApplies = about === 'resale' ? step === 'sell' : true;
  const whose = items.length > 1 ? `For “${first.name}”: ` : '';
  const verdictNote = (item: Item): Note => ({
    caption: adviseOn(factsOf(item)).headline,
    amountMinor: valueOf(question)(item),
  });

  return {
    sentences: [
      items.length === 1 && factOn(factsOf(first), advice.verdict, about),
      asksForVerdict && verdict,
      tipApplies && tip && whose + tip.text,
    ],
    items,
    noteOf: asksForVerdict ? verdictNote : undefined,
    nextSteps: about === 'insurance' ? ['insure'] : step && [step],
  };
}
