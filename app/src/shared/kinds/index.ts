export * from './KindPicker';
