import { answerQuestion, questionsOf } from '@almirah/core/assistant';
import type { Imaging } from '@almirah/imaging';

import { createBuiltInProvider } from './builtIn';
import { withModelsAnswer } from './draft';
import { chat } from './model/chat';
import { identify } from './model/identify';
import { chooseOutfits } from './model/outfits';
import { generateSticker, generateTryOn } from './model/pictures';
import { value } from './model/value';
import type { AiProvider } from './provider';
import type { AiSettings } from './settings';

/**
 * The built-in provider, with each configured model taking over its jobs.
 * A model that fails is reported: the built-in answer never stands in for it.
 */
export function createAiProvider(
  imaging: Imaging,
  { text, image }: Partial<Pick<AiSettings, 'text' | 'image'>> = {},
): AiProvider {
  const builtIn = createBuiltInProvider(imaging);
  return {
    ...builtIn,
    capabilities: () => ({
      identifiesAnything: Boolean(text) || imaging.recognisesAnything(),
      textModel: Boolean(text),
      imageModel: Boolean(image),
      textTimeoutMs: text?.timeoutMs,
      imageTimeoutMs: image?.timeoutMs,
    }),
    ...(text && {
      async identify(input, job) {
        if (!input.photo) return identify(text, imaging, input, job);
        const seen = await builtIn.identify(input, job);
        if (seen.draft.kindId && seen.draft.clothing) return seen;
        return withModelsAnswer(
          seen,
          await identify(text, imaging, input, job),
        );
      },
      value: (subject, job) => value(text, subject, job),
      async chat(input, job) {
        const { question, evidence, history } = input;
        const { reply, isExact } = answerQuestion(
          question,
          evidence,
          questionsOf(history),
        );
        return isExact
          ? { ...reply, source: 'built-in' }
          : chat(text, input, job);
      },
      outfits: (input, job) =>
        input.brief
          ? chooseOutfits(text, input, job)
          : builtIn.outfits(input, job),
    }),
    ...(image && {
      tryOn: (input, job) =>
        input.generate
          ? generateTryOn(image, imaging, input, job)
          : builtIn.tryOn(input, job),
      sticker: (input, job) =>
        input.generate
          ? generateSticker(image, imaging, input, job)
          : builtIn.sticker(input, job),
    }),
  };
}
