import sharp from 'sharp';

export { toJpeg } from '../jpeg';
export { render } from '../render';

// Each of libvips's threads would hold rows of its own.
sharp.concurrency(1);
