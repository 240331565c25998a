export * from './labels';
export * from './swatches';
