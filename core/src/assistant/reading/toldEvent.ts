import { implied, isCue, isNoun, Sentence } from './grammar/sentence';
import type { Tag } from './words/tags';

const PAST = /^(was|were|had|did|went|got|bought|spent|sold|\w{3,}ed)\b/;
/** These ask of the whole home, of all time, or for the time itself. */
const WHOLE =
  /^(my|ever|altogether|originally|own|have now|when|how long|cost new)\b/;
const SINGLING = /^(my|our|the|an?)$/;

/** "I bought a lot last year, what was dearest?" needs the remark's verb and time. */
export function toldEvent(question: Tag[], remark: Tag[]): Tag[] {
  const isOwn = (it: Tag): unknown =>
    it.time ?? it.term ?? it.filter ?? WHOLE.test(`${it.text} ${it.after}`);
  if (question.some(isOwn) || !remark.some(it => PAST.test(it.text))) return [];
  const [asked, told] = [new Sentence(question), new Sentence(remark)];
  const time = remark.filter(it => it.time && !/next|tomorrow/.test(it.text));
  const asksCost = asked.isPast && asked.asksMoney && !asked.has('value');
  const verb = told.find('repaired') ?? told.find('buy', 'get');
  if (verb?.cue === 'repaired' && asksCost) return [verb, ...time];
  const isOne = remark.some(it => it.term?.kinds && SINGLING.test(it.before));
  if (!time[0] || told.has('not') || isOne) return [];
  const [object] = verb ? told.after(verb) : [];
  if (object && (isNoun(object) || isCue(object, 'things', 'often')))
    return [implied('bought', 'buy'), ...time];
  // One goes overboard on clothes, but only sorts the clothes.
  const named = remark.find(it => it.term ?? it.filter);
  const isSpree = asksCost && (!named || named.lead === 'on');
  return isSpree || (asked.isPast && asked.has('spend', 'buy')) ? time : [];
}
