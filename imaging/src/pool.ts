import pLimit from 'p-limit';

import type { CutoutBox } from '@almirah/core/schemas';

import { ImagingError } from './error';
import { isCutOut } from './raster/bitmap';
import { keepingRecent } from './recent';
import { recognise } from './recognition/recognise';
import type { Sighting } from './recognition/sighting';
import type { Weights } from './recognition/weights';
import type { Imaging, TouchUps } from './types';
import type { ToCut } from './worker';
import { createWorker } from './workerProcess';

/** Keeps the workers fed, though two jobs often wait for one reading. */
const MOST_RUNNING = 4;
/** The last in the queue still gets its answer within the phone's timeout. */
const MOST_WAITING = 64;
/** A whole pile of photos, at a quarter of a megabyte each. */
const READINGS_KEPT = 64;

export interface ImagingOptions {
  /** Where `worker.ts` was built to. */
  workerFile: URL;
  weights: Weights;
  mostWaiting?: number;
}

function orRefuse<Result>(result: Result | null): Result {
  if (result) return result;
  throw new ImagingError(
    'nothing_to_cut_out',
    'Found nothing to cut out. Draw a box around it, or try another photo.',
  );
}

export function createImaging({
  workerFile,
  weights,
  mostWaiting = MOST_WAITING,
}: ImagingOptions): Imaging {
  // A network takes memory in each worker that runs it, so only one does. It
  // reads the next photo while the other worker cuts out the last.
  const reader = createWorker(workerFile);
  const painter = createWorker(workerFile);
  const recogniser = createWorker(workerFile);
  const queue = pLimit(MOST_RUNNING);

  async function enqueue<Result>(
    signal: AbortSignal | undefined,
    job: () => Promise<Result>,
  ): Promise<Result> {
    if (queue.pendingCount >= mostWaiting) {
      const message = 'The server is busy with pictures. Try again shortly.';
      throw new ImagingError('busy', message);
    }
    return queue(() => {
      signal?.throwIfAborted();
      return job();
    });
  }

  // Naming a photo, cutting it out and touching it up run the network once.
  const read = keepingRecent(
    READINGS_KEPT,
    (picture: Uint8Array, box?: CutoutBox) =>
      reader.run('read', { picture, box }),
  );

  const look = keepingRecent(READINGS_KEPT, picture =>
    recogniser.run('look', { picture, weightsFolder: weights.folder }),
  );

  async function sight(photo: Uint8Array): Promise<Sighting | null> {
    const state = weights.state();
    if (state.is !== 'fetching')
      return state.is === 'ready' ? look(photo) : null;
    throw new ImagingError(
      'model_pending',
      `Almirah is still fetching what it needs to recognise things (${state.percent}%).`,
    );
  }

  async function toCut(picture: Uint8Array, options: TouchUps): Promise<ToCut> {
    painter.wake();
    const done = await isCutOut(picture);
    const reading = done ? null : await read(picture, options.box);
    return { picture, reading, options };
  }

  /** A photo in which nothing is found is left to the drawing of its type. */
  async function toWear(picture: Uint8Array): Promise<Uint8Array | null> {
    const input = await toCut(picture, {});
    if (!input.reading) return picture;
    const cutout = await painter.run('cut', input);
    return cutout && cutout.bytes;
  }

  return {
    cutOut: (photo, options, signal) =>
      enqueue(signal, async () =>
        orRefuse(await painter.run('cut', await toCut(photo, options))),
      ),

    recognisesAnything: () => weights.state().is !== 'missing',

    recognise: (photo, signal) =>
      enqueue(signal, async () => {
        const [sighting, { scores }] = await Promise.all([
          sight(photo),
          read(photo),
        ]);
        return recognise(sighting, scores);
      }),

    dress: (given, options, signal) =>
      enqueue(signal, async () => {
        const pieces = await Promise.all(
          given.map(async piece => ({
            ...piece,
            picture: piece.picture && (await toWear(piece.picture)),
          })),
        );
        return painter.run('tryOn', { pieces, options });
      }),

    makeSticker: (picture, { style, ...options }, signal) =>
      enqueue(signal, async () => {
        const input = await toCut(picture, options);
        return orRefuse(await painter.run('sticker', { ...input, style }));
      }),

    async close() {
      await Promise.all([reader.close(), painter.close(), recogniser.close()]);
    },
  };
}
