import { maxBy } from 'es-toolkit/array';

import {
  type Category,
  type CategoryKind,
  type Clothing,
  type GarmentType,
  SLOT_OF_TYPE,
} from '../schemas';

import { cuedKind } from './cues';
import { DRESS_CODES, goesOut } from './dressCodes';
import { isA, type Kind, kindById, kindOfType } from './kind';
import { kindBook, type Sense } from './kindWords';
import { respelled } from './misspellings';
import {
  BREAK,
  findPhrases,
  type Found,
  longestEndingAt,
  tokensOf,
} from './phrases';

/** What is known of a thing apart from its name. */
interface Clues {
  category?: CategoryKind | null;
  /** It is something to wear. A type or a heading says so too. */
  isGarment?: boolean;
  type?: GarmentType | null;
  /** The kind of garment that it was listed under, such as shoes. */
  heading?: Kind | null;
  /** Its brand and model. */
  make?: string;
}

/** A phrase of the name, in the sense that suits the clues best. */
type Mention = Sense & { phrase: Found<Sense>; endsClause: boolean };

/** What follows these mostly describes the thing: "case for iPad". */
const CLAUSE_ENDS = new Set([BREAK, 'for', 'of', 'in', 'on', 'by', 'from']);
/** What follows these is never the thing itself: "Denon X2800 with remote". */
const EXTRAS = new Set(['with', 'without', 'incl', 'including']);

function isNumber(token: string): boolean {
  return token >= '0' && token < 'a';
}

function isNoun({ among }: Sense): boolean {
  return among !== 'lines' && among !== 'hints';
}

/** Headings are loose: a cardigan is listed under tops, but never under shoes. */
function regionOf(type: GarmentType): string {
  const slot = SLOT_OF_TYPE[type];
  return slot === 'shoes' || slot === 'accessory' ? slot : 'body';
}

/**
 * Types are coarse, so a finer name in the same slot still counts: wellies
 * typed as shoes. What never goes out counts whatever it was typed as.
 */
function suitsType(kind: Kind, type: GarmentType): boolean {
  const own = kind.garment!;
  if (own.type === type || !goesOut(DRESS_CODES[own.code])) return true;
  return (
    SLOT_OF_TYPE[own.type] === SLOT_OF_TYPE[type] &&
    (kind !== kindOfType(own.type) || isA(kind, kindOfType(type).id)) &&
    !isA(kindOfType(type), kind.id)
  );
}

function isPossible(kind: Kind, clues: Clues): boolean {
  const { type, heading, isGarment, category } = clues;
  // A title may name anything: "The Time Machine", "The Lord of the Rings".
  if (category === 'books') return kind.category === 'books';
  if (!kind.garment) return !(isGarment || type || heading);
  if (type) return suitsType(kind, type);
  return (
    !heading?.garment ||
    regionOf(heading.garment.type) === regionOf(kind.garment.type) ||
    !goesOut(DRESS_CODES[kind.garment.code])
  );
}

/** Each clue outweighs all of those after it. */
function likelihood(sense: Sense, { type, heading, category }: Clues): number {
  const { kind } = sense;
  return [
    type && kind.garment?.type === type,
    heading && isA(kind, heading.id),
    kind.category === category,
    sense.among === 'prefixes',
    isNoun(sense),
    sense.among === 'lines',
    !kind.garment,
  ].reduce((score: number, holds) => score * 2 + (holds ? 1 : 0), 0);
}

function bestSense(senses: Sense[], clues: Clues): Sense | undefined {
  const possible = senses.filter(({ kind }) => isPossible(kind, clues));
  return possible.length > 1
    ? maxBy(possible, sense => likelihood(sense, clues))
    : possible[0];
}

/** A number after a noun ends its clause too: "laptop 512 GB hard drive". */
function clausesOf(tokens: string[], clues: Clues): Mention[][] {
  let clause: Mention[] = [];
  const clauses = [clause];
  let at = 0;
  for (const phrase of findPhrases(kindBook(), tokens)) {
    for (; at < phrase.start; at++) {
      const token = tokens[at]!;
      if (EXTRAS.has(token)) return clauses;
      if (CLAUSE_ENDS.has(token) || (isNumber(token) && clause.some(isNoun))) {
        clauses.push((clause = []));
      }
    }
    at = phrase.end;
    const sense = bestSense(phrase.meanings, clues);
    const next = tokens[at] ?? BREAK;
    const endsClause =
      CLAUSE_ENDS.has(next) || EXTRAS.has(next) || isNumber(next);
    if (sense)
      clause.push({ kind: sense.kind, among: sense.among, phrase, endsClause });
  }
  return clauses;
}

function lastOf(
  clause: Mention[],
  counts: (mention: Mention) => boolean,
): Mention | undefined {
  return clause.filter(counts).pop();
}

/** The last noun of the first clause that names anything; failing that, a hint. */
function headOf(clauses: Mention[][], isGarment: boolean): Mention | undefined {
  let hinted: Mention | undefined;
  for (const clause of clauses) {
    const noun = lastOf(clause, isNoun);
    if (noun) return clause.find(({ among }) => among === 'prefixes') ?? noun;
    const line = lastOf(clause, ({ among }) => among === 'lines');
    const hint = lastOf(
      clause,
      ({ among, endsClause }) => among === 'hints' && (endsClause || isGarment),
    );
    // A maker of jeans or shoes makes tops and caps as well.
    if (line)
      return line.kind.garment && hint?.kind.garment && hint.endsClause
        ? hint
        : line;
    hinted ??= hint;
  }
  return hinted;
}

/** Other words may say which sort: "running Nike shoes", "boots, hiking". */
function narrowed(head: Mention, tokens: string[], clues: Clues): Kind {
  const { kind, phrase } = head;
  if (!phrase.longer.before) return kind;
  for (let end = tokens.length; end > 0; end--) {
    const longer = longestEndingAt(phrase.longer, tokens, end);
    const other = longer && bestSense(longer.meanings, clues)?.kind;
    if (!other || other === kind) continue;
    const isSameType =
      kind.garment && kind.garment.type === other.garment?.type;
    if (isA(other, kind.id) || (isSameType && end < phrase.end)) return other;
  }
  return kind;
}

function linesIn(make: string, clues: Clues): Mention[] {
  return clausesOf(tokensOf(make), clues)
    .flat()
    .filter(({ among }) => among === 'lines');
}

/** What the clues alone say. */
function implied({ type, heading, category }: Clues): Kind | null {
  if (type) return kindOfType(type);
  return heading ?? (category === 'books' ? kindById('book') : null);
}

interface Parsing {
  tokens: string[];
  clauses: Mention[][];
  head: Mention | undefined;
}

/**
 * Only a garment's spelling is mended, since the catalogue lacks too many other
 * things. A mended word may extend a noun, but not overrule it: "Dress, Coast".
 */
function parse(name: string, clues: Clues): Parsing {
  const isGarment = Boolean(clues.isGarment || clues.type || clues.heading);
  const parsed = (tokens: string[]): Parsing => {
    const clauses = clausesOf(tokens, clues);
    return { tokens, clauses, head: headOf(clauses, isGarment) };
  };
  const typed = parsed(tokensOf(name));
  const tokens = isGarment && respelled(typed.tokens, typed.head?.phrase);
  if (!tokens) return typed;
  const mended = parsed(tokens);
  if (!typed.head) return mended;
  if (!mended.head) return typed;
  const [was, now] = [typed.head.phrase, mended.head.phrase];
  const isBetter =
    (now.start <= was.start && now.end - now.start > was.end - was.start) ||
    (now.end > was.end && mended.head.endsClause && !isNoun(typed.head));
  return isBetter && now.end >= was.end ? mended : typed;
}

function kindIn(name: string, clues: Clues): Kind | null {
  const { make } = clues;
  const { tokens, clauses, head } = parse(name, clues);
  const lines = make ? linesIn(make, clues) : [];
  let kind = head ? narrowed(head, tokens, clues) : lines.at(-1)?.kind;
  if (!kind) return implied(clues);
  for (const clause of [...clauses, lines]) {
    for (const other of clause) {
      if (other.among !== 'hints' && isA(other.kind, kind.id))
        kind = other.kind;
    }
  }
  // An Oxford shirt is one whoever made it.
  const isExact =
    head && isNoun(head) && head.phrase.end > head.phrase.start + 1;
  const cued = isExact ? null : cuedKind(kind, tokens);
  return cued && isPossible(cued, clues) ? cued : kind;
}

/** The kind of thing that an English name gives, or null. */
export function readKind(name: string, clues: Clues = {}): Kind | null {
  const { type, heading, make } = clues;
  // A type was mostly stored from the name, which must then read as it first did.
  const first = type && kindIn(name, { isGarment: true, heading, make });
  return first && first.garment?.type === type ? first : kindIn(name, clues);
}

/** What an item's kind is read from. */
export interface Named {
  name: string;
  kindId?: string | null;
  brand?: string | null;
  model?: string | null;
  clothing?: Partial<Clothing> | null;
}

// An edit replaces its record, so what was read from one stays true.
const readings = new WeakMap<
  Named,
  { category: Clues['category']; kind: Kind | null }
>();

/** An item's kind: the stored one, or else the one that its name gives. */
export function kindOf(
  item: Named,
  filedUnder?: Pick<Category, 'kind'> | null,
): Kind | null {
  const stored = kindById(item.kindId);
  if (stored) return stored;

  const { name, brand, model, clothing } = item;
  const category = clothing ? null : (filedUnder?.kind ?? null);
  let reading = readings.get(item);
  if (reading?.category !== category) {
    const kind = readKind(name, {
      category,
      isGarment: Boolean(clothing),
      type: clothing?.type,
      make: brand || model ? `${brand ?? ''} ${model ?? ''}` : undefined,
    });
    readings.set(item, (reading = { category, kind }));
  }
  return reading.kind;
}
