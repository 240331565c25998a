export { ObstacleBanner } from './ObstacleBanner';
export { type Obstacle, usePhotoPicker } from './usePhotoPicker';
