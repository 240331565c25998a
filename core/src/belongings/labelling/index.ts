export * from './changes';
export * from './corrected';
export * from './cutouts';
export * from './described';
export * from './recognised';
