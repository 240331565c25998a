export * from './garmentNames';
export * from './labels';
export * from './swatches';
