export * from './fold';
export * from './wording';
