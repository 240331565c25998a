export { createAiProvider } from './createProvider';
export type { AiProvider } from './provider';
export { type AiParts, registerAiRoutes } from './routes';
export { readAiSettings } from './settings';
