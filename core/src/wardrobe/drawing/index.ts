export * from './drawGarment';
export type { SvgNode } from './svg';
