export { createAiProvider } from './createProvider';
export type { AiProvider } from './provider';
export { type AiParts, registerAiRoutes } from './routes';
export { type AiSettings, readAiSettings } from './settings';
