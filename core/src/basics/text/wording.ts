export function formatCount(count: number): string {
  return String(count).replace(/^\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** "1 item", "5,000 items", "2 boxes". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "a, b and c". */
export function listWords(
  words: readonly string[],
  joiner: 'and' | 'or' = 'and',
): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${joiner} ${words.at(-1)}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Never through the middle of an emoji, half of which cannot be stored. */
export function clipped(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
