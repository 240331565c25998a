import { fold, plainWords, wordsOf } from '../basics/text';
import { boxesByItem } from '../belongings/lists';
import { termsOf } from '../belongings/search';
import { isA, kindOf, readKind } from '../catalogue';
import { type Category, type Item, SLOT_OF_TYPE } from '../schemas';

import type { Evidence } from './evidence';

/** A room, box or category that a question names. */
export interface Group {
  /** "in Electronics". */
  within: string;
  holds(item: Item): boolean;
}

const CLOTHES = ['clothes', 'garment', 'wardrobe', 'closet'];

/** The same for a word and its plural: shoe and shoes, dress and dresses. */
function stem(word: string): string {
  return word.replace(/(..)(s*(ies|es)|s*[ey]|s+)$/, '$1');
}

/** "in the Garage", but "in Storage", "in Box 3" and "in Maya’s room". */
export function inPlace(name: string): string {
  const bare = /['’\d]|^(the |my |storage$|upstairs$|downstairs$)/i.test(name);
  return bare ? `in ${name}` : `in the ${name}`;
}

/** Whole words only, so that "ring" does not find the watering can. */
function withWords(
  items: readonly Item[],
  words: string[],
  howMany: 'every' | 'some',
): Item[] {
  const terms = termsOf(words.join(' ')).map(({ text, kinds }) => ({
    stems: wordsOf(text).map(stem),
    kinds,
  }));
  if (terms.length === 0) return [];
  return items.filter(item => {
    const { name, brand, model, clothing } = item;
    const slot = clothing?.type && SLOT_OF_TYPE[clothing.type];
    const text = fold([name, brand, model, clothing?.colour, slot].join(' '));
    const holds = (wanted: string): boolean =>
      text.includes(wanted) &&
      wordsOf(text).some(word => stem(word) === wanted);
    return terms[howMany](
      ({ stems, kinds }) =>
        stems.every(holds) || kinds?.some(({ id }) => isA(kindOf(item), id)),
    );
  });
}

/** "My TV" does not mean the TV stand, unless there is nothing else. */
export function itemsCalled(items: readonly Item[], words: string[]): Item[] {
  const found = withWords(items, words, 'every');
  const meant = readKind(words.join(' '));
  const itself = found.filter(item => meant && isA(kindOf(item), meant.id));
  return itself.length > 0 ? itself : found;
}

export function itemsMentioned(
  items: readonly Item[],
  words: string[],
): Item[] {
  return withWords(items, words, 'some');
}

type Place = Pick<Group, 'holds'> & { label: string };

function placesOf({ home, lists }: Evidence): Place[] {
  const boxes = boxesByItem(lists);
  return [
    ...Object.values(home.rooms).map(({ id, name }) => ({
      label: name,
      holds: (item: Item) => item.roomId === id,
    })),
    ...[...new Set(boxes.values())].map(label => ({
      label,
      holds: (item: Item) => boxes.get(item.id) === label,
    })),
  ];
}

/** "Luxury goods" answers to "luxury", and "Books and games" to either. */
function callsOf({ name, isClothing }: Category): string[] {
  const words = fold(name)
    .split(/[&,/]| and /)
    .flatMap(part => wordsOf(part).find(word => word.length > 2) ?? [])
    .filter(word => word !== 'other');
  return (isClothing ? [...words, ...CLOTHES] : words).map(stem);
}

/** Takes the place and the category that `text` names out of it. */
export function takeGroups(
  text: string,
  evidence: Evidence,
): { groups: Group[]; rest: string } {
  const phrase = ({ label }: Place): string => ` ${plainWords(label)} `;
  const [place] = placesOf(evidence)
    .filter(each => each.label && ` ${text} `.includes(phrase(each)))
    .sort((a, b) => b.label.length - a.label.length);
  const words = wordsOf(place ? ` ${text} `.replace(phrase(place), ' ') : text);
  const places = place ? [{ ...place, within: inPlace(place.label) }] : [];

  for (const category of Object.values(evidence.home.categories)) {
    const calls = callsOf(category);
    if (!words.some(word => calls.includes(stem(word)))) continue;
    const own = [...calls, ...wordsOf(fold(category.name)).map(stem)];
    const others = words.filter(word => !own.includes(stem(word)));
    const holds = (item: Item): boolean => item.categoryId === category.id;
    const groups = [{ within: `in ${category.name}`, holds }, ...places];
    return { groups, rest: others.join(' ') };
  }
  return { groups: places, rest: words.join(' ') };
}
