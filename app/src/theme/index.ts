export { type Colours, type Hue, HUES, type Tone } from './colours';
export * from './measures';
export * from './paper';
export * from './textSize';
export * from './theme';
