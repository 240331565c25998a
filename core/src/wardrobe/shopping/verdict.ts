import { plural } from '../../basics/text';
import type { Piece } from '../pieces';

import { matchesIn, type Pairing } from './looks';

export const VERDICTS = ['buy', 'maybe', 'skip', 'unknown'] as const;

export interface Verdict {
  verdict: (typeof VERDICTS)[number];
  reason: string;
}

interface Findings {
  pairing: Pairing;
  twin: Piece | undefined;
  wearsAYear: number;
  /** Its price over the usual one, and whose usual that is. */
  dearness: { times: number; than: string } | null;
}

/** With fewer partners, the count says more of the records than of the piece. */
const FEWEST_PARTNERS = 2;
/** A piece earns its place with this many looks, and this share of its partners. */
const EARNS = { looks: 2, share: 0.4 };
const SELDOM_A_YEAR = 5;
const DEAR = 2.5;

export function verdictOn({
  pairing,
  twin,
  wearsAYear,
  dearness,
}: Findings): Verdict {
  const { noun, owned, drawn, tried, looks } = pairing;
  if (twin) {
    const reason = `You already own much the same: “${twin.name}”.`;
    return { verdict: 'skip', reason };
  }
  if (owned < FEWEST_PARTNERS) {
    const reason = `Your closet has too few ${noun} to try it with. Add some more first.`;
    return { verdict: 'unknown', reason };
  }

  const count = looks.length;
  const some = `${drawn < owned ? 'about ' : ''}${matchesIn(pairing)}`;
  const yours = `your ${owned} ${noun}`;
  if (count === 0)
    return {
      verdict: 'skip',
      reason: `It makes no good look with any of ${drawn < owned ? `${drawn} of ` : ''}${yours}.`,
    };
  if (count < EARNS.looks || count < EARNS.share * tried)
    return {
      verdict: 'maybe',
      reason: `It goes with only ${some} of ${yours}.`,
    };

  const goes = `It goes with ${count === owned ? 'each' : some} of ${yours}`;
  if (wearsAYear < SELDOM_A_YEAR) {
    const reason = `${goes}, but would get only about ${plural(wearsAYear, 'wear')} a year.`;
    return { verdict: 'maybe', reason };
  }
  if (dearness && dearness.times >= DEAR) {
    const reason = `${goes}, but costs about ${Math.round(dearness.times)} times ${dearness.than}.`;
    return { verdict: 'maybe', reason };
  }
  return { verdict: 'buy', reason: `${goes}.` };
}
