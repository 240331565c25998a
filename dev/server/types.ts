/** `model` is the configured model, or the built-in provider when there is none. */
export const AI_MODES = ['model', 'built-in', 'failing'] as const;
export type AiMode = (typeof AI_MODES)[number];

export interface DevState {
  ai: AiMode;
  /** Newest first. */
  mail: { to: string; code: string | null }[];
}
