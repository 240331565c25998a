export { columnFrames, type Frame, frameOf } from './frames';
export * from './layout';
export type { PicturedPiece } from './proportions';
