import { mapValues } from 'es-toolkit/object';

import type { Replica } from './replica';

/** Release 1.0.0 kept a confidence only on the item, for its current estimate. */
export function keepConfidences(replica: Replica): Replica {
  const history = mapValues(replica.history, (past, id) => {
    const { estValueMinor, estConfidence } = replica.tables.items[id] ?? {};
    if (!estConfidence) return past;
    const estimates = past.estimates.map(mark =>
      mark.source === 'ai' && mark.valueMinor === estValueMinor
        ? { confidence: estConfidence, ...mark }
        : mark,
    );
    return { ...past, estimates };
  });
  return { ...replica, history };
}
