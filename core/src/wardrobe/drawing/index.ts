export * from './drawGarment';
