import type { Scores } from '../network';
import type { Recognition } from '../types';

import { chooseKind } from './chooseKind';
import { readDetails } from './details';
import { guessGarment } from './garmentsOnly';
import { bestOf, likeliestFirst } from './guesses';
import type { Sighting } from './sighting';
import { SCORED_COLOURS } from './vocabulary';

/** Below this chance a colour is more often wrong than right, so stays blank. */
const SURE_OF_COLOUR = 0.22;
const COLOUR_CHOICES = 6;

function guessAnything(
  sighting: Sighting,
): Omit<Recognition, 'colours'> | null {
  const chosen = chooseKind(sighting.kind);
  return (
    chosen && { ...chosen, labels: readDetails(chosen.kinds[0]!, sighting) }
  );
}

/** Joins the recogniser's answers, if there is one, to the garment network's. */
export function recognise(
  sighting: Sighting | null,
  scores: Scores,
): Recognition | null {
  const seen = sighting ? guessAnything(sighting) : guessGarment(scores);
  if (!seen) return null;
  // Colours and details were learnt from cloth, not from kettles or rings.
  if (seen.kinds[0]!.category !== 'clothing') {
    return { ...seen, labels: {}, colours: [] };
  }

  // The recogniser also sees the background, so it has half a say.
  const colours = likeliestFirst(
    SCORED_COLOURS,
    (label, at) =>
      scores.colours[at]! * Math.sqrt(sighting?.colour[label] ?? 1),
  );
  return {
    ...seen,
    labels: { ...seen.labels, colour: bestOf(colours, SURE_OF_COLOUR) },
    colours: colours.slice(0, COLOUR_CHOICES).map(({ label }) => label),
  };
}
