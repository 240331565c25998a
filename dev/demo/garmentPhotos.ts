import { drawnPhoto } from '../../imaging/test/drawnPhoto';

import { GARMENTS } from './garments';

/** The demo closet's first garments, as if photographed on a floor. */
export function garmentPhotos(count: number): Promise<Buffer[]> {
  return Promise.all(
    GARMENTS.slice(0, count).map(
      async ([, type, colour]) => (await drawnPhoto({ type, colour })).photo,
    ),
  );
}
