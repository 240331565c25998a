import type { PlaceFilter } from '../../query';
import { type Cue, SUBJECT_CUES } from '../words/cues';
import type { Tag } from '../words/tags';

export function isFiller(tag: Tag): boolean {
  const { cue, term, filter, time, number, isUnknown } = tag;
  return !(cue ?? term ?? filter ?? time ?? isUnknown) && number === undefined;
}

export function isCue(tag: Tag | undefined, ...cues: Cue[]): boolean {
  return tag?.cue !== undefined && cues.includes(tag.cue);
}

export function has(tags: readonly Tag[], ...cues: Cue[]): boolean {
  return tags.some(tag => isCue(tag, ...cues));
}

export function isDressing(tags: readonly Tag[]): boolean {
  return has(tags, 'wear', 'outfit', 'outfits', 'goesWith');
}

/** A word that the owner did not type. */
export function implied(text: string, cue?: Cue): Tag {
  return { text, cue, before: '', after: '', lead: '' };
}

/** A word for things, and not one that only describes them. */
export function isNoun({ term }: Tag): boolean {
  return Boolean(term && !term.traits && !term.suits && !term.isLoose);
}

function canBeDenied(tag: Tag): boolean {
  return tag.cue
    ? SUBJECT_CUES.includes(tag.cue) && tag.cue !== 'get'
    : !isFiller(tag);
}

/**
 * One question's tags. Rules take the numbers, times and denials that they
 * use, so that whatever is left over is known to have been passed by.
 */
export class Sentence {
  private readonly taken = new Set<Tag>();
  /** For each denied tag, the "not" that denies it. */
  private readonly denials = new Map<Tag, Tag>();
  private readonly words: Set<string>;

  constructor(readonly tags: readonly Tag[]) {
    this.words = new Set(
      tags.flatMap(tag => (isFiller(tag) ? tag.text : tag.text.split(' '))),
    );
    tags.forEach((not, at) => {
      if (not.cue === 'not') this.deny(not, at);
    });
  }

  private deny(not: Tag, at: number): void {
    const [first, ...rest] = this.after(not).filter(
      tag => canBeDenied(tag) || tag.cue === 'and',
    );
    // "Which receipts are missing?" denies what came before.
    const isAfter =
      not.text === 'missing' &&
      isCue(this.tags[at - 1], 'papers', 'photos', 'serial');
    const denied =
      (!isAfter && first) || this.tags.slice(0, at).filter(canBeDenied).at(-1);
    // In "which clothes do I never fancy?" it is not the clothes that are denied.
    if (!denied || (denied !== first && denied.term && not.after)) return;
    this.denials.set(denied, not);
    for (let next = 0; rest[next]?.cue === 'and'; next += 2) {
      const other = rest[next + 1];
      if (!other || (other.cue && rest[next]?.text === 'and')) break;
      // "Has no receipt or is broken" starts again with a verb.
      if (/^(is|are|has|have)$/.test(rest[next]!.after)) break;
      // "Not worn, or barely worn" says much the same thing twice.
      if (other.cue === 'rarely') break;
      this.denials.set(other, not);
    }
  }

  /** The tags after one, without the filler. */
  after(tag: Tag): Tag[] {
    return this.tags
      .slice(this.tags.indexOf(tag) + 1)
      .filter(it => !isFiller(it));
  }

  /** The tags before one, nearest first, without the filler. */
  before(tag: Tag): Tag[] {
    return this.tags
      .slice(0, this.tags.indexOf(tag))
      .filter(it => !isFiller(it))
      .reverse();
  }

  left(): Tag[] {
    return this.tags.filter(tag => !this.taken.has(tag));
  }

  take(...tags: (Tag | undefined)[]): void {
    for (const tag of tags) if (tag) this.taken.add(tag);
  }

  find(...cues: Cue[]): Tag | undefined {
    return this.tags.find(tag => isCue(tag, ...cues) && !this.taken.has(tag));
  }

  has(...cues: Cue[]): boolean {
    return this.find(...cues) !== undefined;
  }

  says(...words: string[]): boolean {
    return words.some(word => this.words.has(word));
  }

  endsWith(...words: string[]): boolean {
    return this.tags.some(tag => words.includes(tag.text) && !tag.after);
  }

  names(...sorts: PlaceFilter['by'][]): boolean {
    return this.tags.some(({ filter }) => filter && sorts.includes(filter.by));
  }

  denies(...cues: Cue[]): boolean {
    return [...this.denials.keys()].some(tag => isCue(tag, ...cues));
  }

  /** Whether any of the tags is denied. The caller must act on it. */
  takeDenial(...tags: (Tag | undefined)[]): boolean {
    const nots = tags.flatMap(tag => (tag && this.denials.get(tag)) ?? []);
    this.take(...nots);
    return nots.length > 0;
  }

  /** For a "not" that is about something other than the words after it. */
  cancelDenial(not: Tag): void {
    this.take(not);
    for (const [tag, by] of this.denials)
      if (by === not) this.denials.delete(tag);
  }

  get hasNoun(): boolean {
    return this.tags.some(isNoun);
  }

  get time(): Tag | undefined {
    return this.left().find(tag => tag.time);
  }

  /** It wants a judgement: "should I", "worth fixing", "things to sell". */
  get wantsAdvice(): boolean {
    return (
      this.has('advice') ||
      this.tags.some(
        ({ text, before, cue }) =>
          cue && before === 'worth' && /ing\b/.test(text),
      )
    );
  }

  /** It is about what might be, and not about what is on record. */
  get isOpen(): boolean {
    return (
      this.wantsAdvice ||
      this.says('can', 'could', 'would', 'might', 'if', 'will')
    );
  }

  get isYesOrNo(): boolean {
    const opening = this.tags.find(tag => tag.cue !== 'and');
    return /^(is|are|do|does|have|has)\b/.test(opening?.text ?? '');
  }

  get isPast(): boolean {
    return this.says('did', 'was', 'were', 'wore') && !this.isOpen;
  }

  get asksMoney(): boolean {
    const worth = this.find('value');
    return (
      this.has(
        'howMuch',
        'cost',
        'money',
        'total',
        'pay',
        'spend',
        'dear',
        'dearest',
        'cheap',
      ) ||
      (worth !== undefined && !worth.after.endsWith('ing'))
    );
  }

  get hasSold(): boolean {
    if (this.has('sold')) return !this.says('if', 'be') && !this.wantsAdvice;
    const tookMoney =
      this.has('sell', 'fetch') ||
      (this.has('earn') &&
        this.find('earn')?.after !== 'by' &&
        (this.asksMoney || this.has('what'))) ||
      (this.has('get') &&
        this.has('howMuch') &&
        !this.has('value', 'cost', 'pay', 'spend'));
    const isDone = this.says(
      'did',
      'made',
      'earned',
      'fetched',
      'went',
      'raised',
    );
    return tookMoney && isDone && !this.isOpen;
  }

  get hasDonated(): boolean {
    if (this.names('borrower') || this.has('back')) return false;
    return this.has('donated')
      ? !this.says('if', 'be')
      : this.has('donate') && this.isPast;
  }
}
