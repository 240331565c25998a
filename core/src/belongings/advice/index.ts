export { type AdviceFacts, adviceFacts } from './facts';
export * from './lastUse';
export * from './tips';
export * from './verdict';
