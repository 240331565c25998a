import { boxesByItem } from '../lists';
import type { Category, Item } from '../schemas';
import { fold, wordsOf } from '../text';

import type { Household } from './household';

/** A room, box or category that a question names. */
export interface Group {
  label: string;
  holds(item: Item): boolean;
}

const CLOTHES = ['clothes', 'garment', 'wardrobe', 'closet'];

/** The same for a word and its plural: shoe and shoes, dress and dresses. */
function stem(word: string): string {
  return word.replace(/(..)(s*(ies|es)|s*[ey]|s+)$/, '$1');
}

export function plainWords(text: string): string {
  return wordsOf(fold(text)).join(' ');
}

/** Whole words only, so that "ring" does not find the watering can. */
function withWords(
  items: readonly Item[],
  words: string[],
  howMany: 'every' | 'some',
): Item[] {
  const stems = words.map(stem);
  if (stems.length === 0) return [];
  return items.filter(({ name, brand, model, clothing }) => {
    const parts = [name, brand, model, clothing?.colour, clothing?.type];
    const text = fold(parts.join(' '));
    if (!stems[howMany](wanted => text.includes(wanted))) return false;
    const own = wordsOf(text).map(stem);
    return stems[howMany](wanted => own.includes(wanted));
  });
}

export function itemsCalled(items: readonly Item[], words: string[]): Item[] {
  return withWords(items, words, 'every');
}

export function itemsMentioned(
  items: readonly Item[],
  words: string[],
): Item[] {
  return withWords(items, words, 'some');
}

function placesOf({ home, lists }: Household): Group[] {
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

function stemsOf({ name, isClothing }: Category): string[] {
  const words = wordsOf(fold(name)).filter(
    word => word.length > 2 && word !== 'and' && word !== 'other',
  );
  return (isClothing ? [...words, ...CLOTHES] : words).map(stem);
}

/** Takes the place and the category that `text` names out of it. */
export function takeGroups(
  text: string,
  household: Household,
): { groups: Group[]; rest: string } {
  const phrase = ({ label }: Group): string => ` ${plainWords(label)} `;
  const [place] = placesOf(household)
    .filter(each => each.label && ` ${text} `.includes(phrase(each)))
    .sort((a, b) => b.label.length - a.label.length);
  const words = wordsOf(place ? ` ${text} `.replace(phrase(place), ' ') : text);
  const places = place ? [place] : [];

  for (const category of Object.values(household.home.categories)) {
    const stems = stemsOf(category);
    const others = words.filter(word => !stems.includes(stem(word)));
    if (others.length === words.length) continue;
    const holds = (item: Item): boolean => item.categoryId === category.id;
    const groups = [{ label: category.name, holds }, ...places];
    return { groups, rest: others.join(' ') };
  }
  return { groups: places, rest: words.join(' ') };
}
