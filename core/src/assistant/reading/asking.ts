import { isCue, isFiller, isNoun } from './grammar/sentence';
import { SUBJECT_CUES } from './words/cues';
import { AUXILIARIES, PEOPLE } from './words/filler';
import type { Tag } from './words/tags';

export const opensQuestion = (tag: Tag): boolean =>
  /^(what|which|where|when|who|why|how|show|list)\b/.test(tag.text) &&
  !(tag.cue === 'who' && PEOPLE.has(tag.before)) &&
  !isFiller(tag);

export const saysWhatIsWanted = (clause: readonly Tag[]): boolean =>
  clause.some(
    tag => isCue(tag, ...SUBJECT_CUES, 'where', 'howMany') || tag.filter,
  );

const isRequest = ({ text }: Tag): boolean =>
  /^(\w+ you\b|tell$|any \w+$)/.test(text);

/** "Can't sleep" and "is raining" have none, and ask nothing. */
const isSubject = (tag: Tag): boolean =>
  Boolean(tag.filter ?? tag.number ?? (tag.cue && tag.cue !== 'have')) ||
  isNoun(tag) ||
  /^(my|our|the|we|you|there|any|it|they|th(at|is|ese|ose))$/.test(tag.text);

export function isAsking(clause: readonly Tag[]): boolean {
  return (
    clause.some(opensQuestion) ||
    (clause.slice(0, 2).some(isRequest) && saysWhatIsWanted(clause)) ||
    clause.some(
      ({ text, after }, at) =>
        AUXILIARIES.has(text) &&
        (after === 'i' || (at === 0 && clause.some(isSubject))),
    )
  );
}
