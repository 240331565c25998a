export { planDigests } from './digests';
export * from './due';
