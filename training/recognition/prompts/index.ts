import { allKinds, type Kind } from '../../../core/src/catalogue';

import { CLOTHES } from './clothes';
import { EVERYDAY, RARE } from './commonness';
import { DETAILS } from './details';
import { NO_BELONGING, THINGS } from './things';
import { VARIANTS } from './variants';

interface Prompt {
  question: string;
  answer: string;
  text: string;
  bias: number;
}

/** An everyday kind starts three and a half times as likely as the next. */
const COMMONNESS = 1.25;

function phrasesFor({ id, noun, plural }: Kind): string[] {
  const article = /^[aeiou]/i.test(noun) ? 'an' : 'a';
  const plain = noun === plural ? noun : `${article} ${noun}`;
  const usual = CLOTHES[id] ?? THINGS[id] ?? [plain.toLowerCase()];
  return [...usual, ...(VARIANTS[id] ?? [])];
}

function biasOf(answer: string): number {
  return COMMONNESS * (Number(EVERYDAY.has(answer)) - Number(RARE.has(answer)));
}

/** Every phrase that a photo is compared with. */
export function allPrompts(): Prompt[] {
  const kinds = allKinds().filter(({ isGroup }) => !isGroup);
  const kind = {
    ...Object.fromEntries(kinds.map(each => [each.id, phrasesFor(each)])),
    none: NO_BELONGING,
  };
  return Object.entries({ kind, ...DETAILS }).flatMap(([question, answers]) =>
    Object.entries(answers).flatMap(([answer, phrases]) =>
      phrases.map(text => ({
        question,
        answer,
        text,
        bias: question === 'kind' ? biasOf(answer) : 0,
      })),
    ),
  );
}
