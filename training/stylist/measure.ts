import { seededRandom } from '../../dev/demo/random';

import { bySlot, type SourceGarment } from './outfits';

type Scorer = (names: string[]) => number;

interface Measures {
  /** The chance that a real outfit outscores a random one. Guessing gets 0.5. */
  auc: number;
  /** How often the missing piece is picked from four. Guessing gets 0.25. */
  fillInTheBlank: number;
  questions: number;
}

const RANDOM_OUTFITS_EACH = 5;
const WRONG_ANSWERS = 3;

/** A tie counts as half a win. */
function areaUnderCurve(real: number[], random: number[]): number {
  const rivals = Float64Array.from(random).sort();
  let below = 0;
  let notAbove = 0;
  let wins = 0;
  for (const score of Float64Array.from(real).sort()) {
    while (below < rivals.length && rivals[below]! < score) below++;
    while (notAbove < rivals.length && rivals[notAbove]! <= score) notAbove++;
    wins += (below + notAbove) / 2;
  }
  return wins / real.length / rivals.length;
}

/** Every wrong piece has the slot of the right one, and is from another outfit. */
export function measure(outfits: SourceGarment[][], score: Scorer): Measures {
  const random = seededRandom(1);
  const slots = bySlot(outfits);
  const real: number[] = [];
  const made: number[] = [];
  let right = 0;
  let questions = 0;

  for (const outfit of outfits) {
    const another = (garment: SourceGarment): string => {
      const rail = slots.get(garment.slot)!;
      if (rail.every(other => outfit.includes(other))) return garment.plain;
      const other = random.pick(rail);
      return outfit.includes(other) ? another(garment) : other.plain;
    };
    const truth = score(outfit.map(garment => garment.plain));
    real.push(truth);
    for (let round = 0; round < RANDOM_OUTFITS_EACH; round++) {
      made.push(score(outfit.map(another)));
    }
    for (const blank of outfit) {
      const wrong = Array.from({ length: WRONG_ANSWERS }, () =>
        score(outfit.map(it => (it === blank ? another(it) : it.plain))),
      );
      const ties = wrong.filter(answer => answer === truth).length;
      if (wrong.every(answer => answer <= truth)) right += 1 / (1 + ties);
      questions++;
    }
  }
  const auc = areaUnderCurve(real, made);
  return { auc, fillInTheBlank: right / questions, questions };
}

export function report({ auc, fillInTheBlank, questions }: Measures): string {
  const percent = (fillInTheBlank * 100).toFixed(1);
  return [
    `AUC                ${auc.toFixed(3)}  (chance 0.500)`,
    `Fill in the blank  ${percent}%  (chance 25.0%; ${questions} questions)`,
  ].join('\n');
}
