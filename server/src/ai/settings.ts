import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';

export type ModelKind = 'text' | 'image';

export interface ModelSettings {
  /** Where the protocol's routes hang, such as `http://localhost:11434/v1`. */
  baseUrl: string;
  model: string;
  apiKey: string | null;
  timeoutMs: number;
}

export interface TextModelSettings extends ModelSettings {
  /** The most that one answer may use, its thinking included. */
  maxTokens: number;
}

/** Model calls a day, for one owner and for all of them together. */
export type Allowances = Record<ModelKind, { owner: number; server: number }>;

export interface AiSettings {
  text: TextModelSettings | null;
  image: ModelSettings | null;
  allowances: Allowances;
}

/** Enough text calls to identify a whole home in a day. Pictures cost more. */
export const DEFAULT_ALLOWANCES: Allowances = {
  text: { owner: 1000, server: 5000 },
  image: { owner: 20, server: 100 },
};

/** Room for a reasoning model to think, within the 16,384 that many others allow. */
const USUAL_MAX_TOKENS = 16_000;

const address = z
  .url({ protocol: /^https?$/, error: 'Use an http or https address' })
  .transform(url => url.replace(/\/+$/, ''))
  .optional();
const seconds = z.coerce.number().positive().max(300);
const calls = z.coerce.number().int().min(0);

const variables = z.object({
  AI_BASE_URL: address,
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_SECONDS: seconds.default(30),
  AI_MAX_TOKENS: z.coerce.number().int().positive().default(USUAL_MAX_TOKENS),
  AI_DAILY_PER_OWNER: calls.default(DEFAULT_ALLOWANCES.text.owner),
  AI_DAILY_TOTAL: calls.default(DEFAULT_ALLOWANCES.text.server),
  AI_IMAGE_BASE_URL: address,
  AI_IMAGE_MODEL: z.string().optional(),
  AI_IMAGE_API_KEY: z.string().optional(),
  AI_IMAGE_TIMEOUT_SECONDS: seconds.default(240),
  AI_IMAGE_DAILY_PER_OWNER: calls.default(DEFAULT_ALLOWANCES.image.owner),
  AI_IMAGE_DAILY_TOTAL: calls.default(DEFAULT_ALLOWANCES.image.server),
});

const settings = variables.transform((env, context): AiSettings => {
  function model(prefix: 'AI' | 'AI_IMAGE'): ModelSettings | null {
    const baseUrl = env[`${prefix}_BASE_URL`];
    const name = env[`${prefix}_MODEL`];
    const apiKey = env[`${prefix}_API_KEY`] ?? null;
    if (baseUrl && name) {
      const timeoutMs = Math.ceil(env[`${prefix}_TIMEOUT_SECONDS`] * 1000);
      return { baseUrl, model: name, apiKey, timeoutMs };
    }
    if (baseUrl || name || apiKey) {
      context.addIssue({
        code: 'custom',
        path: [baseUrl ? `${prefix}_MODEL` : `${prefix}_BASE_URL`],
        message: `A model needs both ${prefix}_BASE_URL and ${prefix}_MODEL`,
      });
    }
    return null;
  }

  const text = model('AI');
  return {
    text: text && { ...text, maxTokens: env.AI_MAX_TOKENS },
    image: model('AI_IMAGE'),
    allowances: {
      text: { owner: env.AI_DAILY_PER_OWNER, server: env.AI_DAILY_TOTAL },
      image: {
        owner: env.AI_IMAGE_DAILY_PER_OWNER,
        server: env.AI_IMAGE_DAILY_TOTAL,
      },
    },
  };
});

/** Reads the `AI_*` variables. An empty one counts as unset. */
export function readAiSettings(env: NodeJS.ProcessEnv): AiSettings {
  return settings.parse(pickBy(env, Boolean));
}
