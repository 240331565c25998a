import sharp from 'sharp';

import type { AiProvider } from '../../server/src/ai';
import { kettlePicture } from '../demo/kettle';

/** Mean difference per channel, out of 255, that re-encoding a picture stays under. */
const SAME_PICTURE = 3;

function fingerprint(picture: Uint8Array): Promise<Buffer> {
  return sharp(picture)
    .resize(16, 16, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

async function isTheKettle(photo: Uint8Array): Promise<boolean> {
  const [seen, known] = await Promise.all([
    fingerprint(photo),
    kettlePicture().then(fingerprint),
  ]);
  const difference = seen.reduce(
    (sum, value, index) => sum + Math.abs(value - known[index]!),
    0,
  );
  return difference / seen.length < SAME_PICTURE;
}

/** Knows its own sample picture, says that it is a stand-in, and leaves the rest to the built-in provider. */
export function withStandIn(builtIn: AiProvider): AiProvider {
  return {
    ...builtIn,
    async identify(subject, job) {
      if (!subject.photo || !(await isTheKettle(subject.photo)))
        return builtIn.identify(subject, job);
      const category = subject.categories.find(
        ({ kind }) => kind === 'appliances',
      );
      return {
        draft: { name: 'Electric kettle', categoryId: category?.id },
        source: 'stand-in',
      };
    },
  };
}
