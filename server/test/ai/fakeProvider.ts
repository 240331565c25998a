import type { AiProvider } from '../../src/ai';
import { ModelFailure } from '../../src/ai/model/failure';

type JobName = Exclude<keyof AiProvider, 'capabilities'>;
type Answers = { [J in JobName]?: Awaited<ReturnType<AiProvider[J]>> | Error };

/** Gives each job its fixed answer. A job without one fails as a model would. */
export function createFakeProvider(answers: Answers = {}): AiProvider {
  function fixed<T>(answer: T | Error | undefined) {
    return async (): Promise<T> => {
      if (answer instanceof Error) throw answer;
      if (!answer) throw new ModelFailure('broken');
      return answer;
    };
  }
  return {
    capabilities: () => ({
      identifiesAnything: true,
      textModel: false,
      imageModel: false,
    }),
    identify: fixed(answers.identify),
    value: fixed(answers.value),
    chat: fixed(answers.chat),
    outfits: fixed(answers.outfits),
    tryOn: fixed(answers.tryOn),
    sticker: fixed(answers.sticker),
  };
}
