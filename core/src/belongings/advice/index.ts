export { type AdviceFacts, adviceFacts } from './facts';
export * from './tips';
export * from './verdict';
