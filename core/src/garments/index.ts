export * from './drawing/drawGarment';
export * from './labels';
export * from './swatches';
