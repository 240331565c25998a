import type { Topic as TipTopic } from '../belongings/advice';
import type { ChatResponse, Item, ItemNote } from '../schemas';

import { donate, letGo, resale, storage, underused } from './answers/letGo';
import {
  partedWith,
  spending,
  usage,
  where,
  whereabouts,
  withStatus,
  worth,
} from './answers/lookUps';
import { adviceOn } from './answers/oneThing';
import { plan, replace } from './answers/planning';
import { maintenance, warranty } from './answers/upkeep';
import { highValue, insurance } from './answers/valuables';
import type { Evidence } from './evidence';
import { type Finding, type Note, valueOf } from './finding';
import { type Question, readQuestion } from './question';
import type { Topic } from './topics';

/** More than anyone reads in a chat, and it keeps saved answers small. */
const MAX_LINKED = 50;
const MAX_CAPTION = 200;

const WHAT_I_CAN_DO =
  'I can tell you where a thing is, what it cost and what it is worth, also by room or category.\n\nI can say what is idle, what to sell, donate, store, repair, replace or insure, and what to set aside each month.\n\nTry “Where is my drill?” or “What are my electronics worth?”';
const WHERE_LOOKS_ARE =
  'For looks from your own clothes, open Wardrobe and choose Today. You can set the weather and the occasion there.';

const ANSWERS: Record<
  Exclude<Topic, 'beyond' | 'outfit'>,
  (question: Question) => Finding
> = {
  underused,
  resale,
  replace,
  highValue,
  plan,
  donate,
  letGo,
  storage,
  storing: storage,
  maintenance,
  warranty,
  insurance,
  verdict: underused,
  where,
  worth,
  count: worth,
  spending,
  lastUsed: usage,
  mostUsed: usage,
  lent: withStatus('lent', 'lent out'),
  listed: withStatus('for_sale', 'marked for sale'),
  stored: withStatus('stored', 'in storage'),
  sold: partedWith('sold'),
  donated: partedWith('donated'),
};

/** Asked of a thing by name, these get its own advice and the matching tip. */
const TIP_FOR_NAMED: Partial<Record<Topic, TipTopic | undefined>> = {
  resale: 'resale',
  replace: 'planning',
  storage: 'storage',
  storing: 'storage',
  maintenance: 'maintenance',
  insurance: 'insurance',
  donate: undefined,
  letGo: undefined,
  verdict: undefined,
};

/** These also speak of things that the owner no longer has. */
const LOOK_BACK: (Topic | null)[] = ['spending', 'sold', 'donated'];

export function investigate(question: Question): Finding {
  const { topic, items, gone, named, within, unknown, evidence } = question;
  if (topic === 'outfit') return { sentences: [WHERE_LOOKS_ARE] };
  if (topic === 'beyond' || (!topic && !named && (unknown || !within))) {
    return { sentences: [WHAT_I_CAN_DO] };
  }
  if (evidence.items.length === 0) {
    return { sentences: ['Add a few of your things first, and ask me again.'] };
  }
  if (unknown && !named) {
    const sentence = `I found nothing called “${unknown}”${within || ' among your things'}.`;
    return { sentences: [sentence, 'Try its name, its brand or a room.'] };
  }
  if (named && items.length === 0 && !LOOK_BACK.includes(topic)) {
    const caption = whereabouts(question);
    return {
      sentences: ['You no longer have that.'],
      items: gone,
      noteOf: item => ({ caption: caption(item) }),
    };
  }
  if (named && topic && topic in TIP_FOR_NAMED) {
    return adviceOn(question, TIP_FOR_NAMED[topic]);
  }
  return ANSWERS[topic ?? 'worth'](question);
}

/** An exact answer from the owner's own figures, with no model. */
export function answerQuestion(
  typed: string,
  evidence: Evidence,
): Omit<ChatResponse, 'source'> {
  const question = readQuestion(typed, evidence);
  const placeOf = whereabouts(question);
  const placeAndValue = (item: Item): Note => ({
    caption: placeOf(item, evidence.home.categories[item.categoryId]?.name),
    amountMinor: valueOf(question)(item),
  });
  const {
    sentences,
    items = [],
    linked,
    noteOf = placeAndValue,
    nextSteps = [],
  } = investigate(question);

  const itemNotes = items
    .slice(0, linked ?? MAX_LINKED)
    .map((item): ItemNote => {
      const { caption, amountMinor = null, amountLabel = null } = noteOf(item);
      return {
        itemId: item.id,
        caption: caption.slice(0, MAX_CAPTION).trim(),
        amountMinor,
        amountLabel: amountMinor === null ? null : amountLabel,
      };
    });
  const { named, unknown } = question;
  const guess =
    named && unknown && `This is the closest match to “${unknown}”.`;
  const cut = !linked && items.length > MAX_LINKED;
  return {
    text: [guess, ...sentences, cut && `The list shows the top ${MAX_LINKED}.`]
      .filter(Boolean)
      .join(' '),
    itemRefs: itemNotes.map(note => note.itemId),
    itemNotes,
    nextSteps,
  };
}
