import { omit } from 'es-toolkit/object';

import { answerQuestion, questionsOf } from '@almirah/core/assistant';
import { estimateValue } from '@almirah/core/belongings/estimate';
import { createStylist } from '@almirah/core/wardrobe/stylist';
import type { Imaging } from '@almirah/imaging';

import { HttpError } from '../http/errors';

import { fromRecognition } from './draft';
import type { AiProvider } from './provider';

function declined(what: string): HttpError {
  const message = `${what} needs an AI model, and this server has none.`;
  return new HttpError(422, 'ai_declined', message);
}

function priceNeeded(): HttpError {
  const message =
    'Choose its kind or enter roughly what it cost, and estimate again.';
  return new HttpError(422, 'price_needed', message, {
    purchasePriceMinor: message,
  });
}

/** Does every job with no key and no network, and declines what it cannot. */
export function createBuiltInProvider(imaging: Imaging): AiProvider {
  const source = 'built-in';
  return {
    capabilities: () => ({
      identifiesAnything: imaging.recognisesAnything(),
      textModel: false,
      imageModel: false,
    }),

    async identify({ photo, categories }, job) {
      if (!photo) throw declined('Naming a thing from its barcode');
      const seen = await imaging.recognise(photo, job);
      return { ...fromRecognition(seen, categories), source };
    },

    async value(subject) {
      const estimates = estimateValue(subject);
      if (!estimates) throw priceNeeded();
      return { ...estimates, source };
    },

    async chat({ question, evidence, history }) {
      return {
        ...answerQuestion(question, evidence, questionsOf(history)).reply,
        source,
      };
    },

    async outfits({ wardrobe, today, brief, ...wishes }) {
      if (brief) throw declined('Dressing for a typed brief');
      const { looks, missing } = createStylist(wardrobe, today).suggest(wishes);
      return {
        outfits: looks.map(look => omit(look, ['reasonKind'])),
        missing: missing ?? undefined,
        source,
      };
    },

    async tryOn({ pieces, options, generate }, job) {
      if (generate) throw declined('A try-on photo');
      const picture = await imaging.dress(pieces, options, job);
      return { picture, source };
    },

    async sticker({ picture, options, generate }, job) {
      if (generate) throw declined('A generated sticker');
      const sticker = await imaging.makeSticker(picture, options, job);
      return { picture: sticker, source };
    },
  };
}
