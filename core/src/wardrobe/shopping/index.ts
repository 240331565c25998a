export { type Likeness, LIKENESSES } from './likeness';
export { VERDICTS } from './verdict';
export * from './wanted';
export * from './weighUp';
