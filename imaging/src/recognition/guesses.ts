import { sumBy } from 'es-toolkit/math';

export interface Guess<Label> {
  label: Label;
  chance: number;
}

export function likeliestFirst<Label>(
  labels: readonly Label[],
  chanceOf: (label: Label, index: number) => number,
): Guess<Label>[] {
  return labels
    .map((label, index) => ({ label, chance: chanceOf(label, index) }))
    .sort((one, other) => other.chance - one.chance);
}

/** The likeliest label, if it has that share of the chances of all those given. */
export function bestOf<Label>(
  guesses: Guess<Label>[],
  least: number,
): Label | null {
  const [best] = guesses;
  const total = sumBy(guesses, ({ chance }) => chance);
  return best && best.chance >= least * total ? best.label : null;
}
