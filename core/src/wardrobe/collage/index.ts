export { columnFrames, type Frame, frameOf } from './frames';
export { arrangeWithGaps, type Gap } from './gaps';
export * from './layout';
export type { PicturedPiece } from './proportions';
