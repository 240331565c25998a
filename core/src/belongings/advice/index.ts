export { type AdviceFacts, adviceFacts, isOutOfUse } from './facts';
export * from './tips';
export * from './verdict';
