import {
  cutoutSourceOf,
  type Fields,
  type Item,
  showsOriginal,
  withoutCutout,
} from '../../schemas';

function sourceAfter(
  item: Item,
  before: Item | undefined,
  { clothing: given }: Fields<'items'>,
): string | null {
  if (given?.cutoutSource) return cutoutSourceOf(item);
  const isSame = before?.clothing?.cutoutKey === item.clothing?.cutoutKey;
  const known = before && isSame ? cutoutSourceOf(before) : null;
  const isGivenAnew = given?.cutoutKey && !item.photoKeys.includes(known ?? '');
  return known && !isGivenAnew ? known : (item.photoKeys[0] ?? null);
}

/** A cut-out and its touch-ups last as long as the photo that they came from. */
export function withOwnCutout(
  merged: Item,
  before: Item | undefined,
  given: Fields<'items'>,
): Item {
  const isHeld = (photo: string): boolean => merged.photoKeys.includes(photo);
  const touchUps = merged.touchUps.filter(({ photo }) => isHeld(photo));
  const item =
    touchUps.length < merged.touchUps.length ? { ...merged, touchUps } : merged;

  const { clothing } = item;
  if (!clothing?.cutoutKey)
    return clothing?.cutoutSource ? withoutCutout(item) : item;
  const cutoutSource = sourceAfter(item, before, given);
  if (showsOriginal(item) || (cutoutSource && !isHeld(cutoutSource)))
    return withoutCutout(item);
  return cutoutSource === clothing.cutoutSource
    ? item
    : { ...item, clothing: { ...clothing, cutoutSource } };
}
