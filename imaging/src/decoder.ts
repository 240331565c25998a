// What the workers that only read and write files can be asked to do.

export { toJpeg } from './jpeg';
export { render } from './render';
