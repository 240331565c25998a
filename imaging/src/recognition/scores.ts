import { createRequire } from 'node:module';

/** As training/recognition/rows.py writes it. The weights are bytes in base 64. */
interface Row {
  question: string;
  answer: string;
  bias: number;
  scale: number;
  weights: string;
}

/** For each question, the logarithm of each answer's odds. */
export type Answers = Record<string, Record<string, number>>;

function scoreOf({ bias, scale, weights }: Row, vector: Float32Array): number {
  const bytes = new Int8Array(Buffer.from(weights, 'base64'));
  let sum = 0;
  for (let at = 0; at < bytes.length; at++) sum += bytes[at]! * vector[at]!;
  return bias + scale * sum;
}

/** An answer with several rows takes the best of them. */
export function scoreAgainst(
  table: 'prompts' | 'fitted',
  vector: Float32Array,
): Answers {
  // Not imported, so that only the worker that recognises holds the table.
  const rows: Row[] = createRequire(import.meta.url)(
    `@almirah/imaging/models/${table}.weights.json`,
  );
  const answers: Answers = {};
  for (const row of rows) {
    const scores = (answers[row.question] ??= {});
    const before = scores[row.answer] ?? -Infinity;
    scores[row.answer] = Math.max(before, scoreOf(row, vector));
  }
  return answers;
}
