export * from './ObstacleBanner';
export * from './usePhotoPicker';
