export * from './boxes';
export { missingProof } from './proof';
