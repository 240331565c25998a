import { Turns } from '@almirah/core/basics/turns';

import { ImagingError } from './error';
import { MemoryBudget } from './processes/memoryBudget';
import { createWorker } from './processes/worker';
import { recognise } from './recognition/recognise';
import type { Sighting } from './recognition/sighting';
import type { Weights } from './recognition/weights';
import type {
  Caller,
  Imaging,
  PieceToDress,
  Renditions,
  Source,
  TouchUps,
} from './types';
import type { ToCut } from './workers/painter';

/** Of one owner's. Keeps the workers fed, though two jobs often wait for one reading. */
const MOST_RUNNING = 4;
/** The last in the queue still gets its answer within the phone's timeout. */
const MOST_WAITING = 64;
/** Whatever phones send, and a camera's own JPEGs. More can take seconds. */
const USUAL_DECODING_MEGABYTES = 25;
const FRESH_DECODER_MEGABYTES = 45;
const JPEG_FIRST_BYTE = 0xff;

export interface ImagingOptions {
  /** Where `workers/main.ts` was built to. */
  workerFile: URL;
  weights: Weights;
  /** Left out, the workers take what memory they need. */
  budget?: MemoryBudget;
  mostWaiting?: number;
}

function isOpaque(picture: Source): boolean | undefined {
  return picture instanceof Uint8Array
    ? picture[0] === JPEG_FIRST_BYTE
    : picture.isOpaque;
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
  budget = new MemoryBudget(),
  mostWaiting = MOST_WAITING,
}: ImagingOptions): Imaging {
  // A network takes memory in each worker that runs it, so only one does. It
  // reads the next photo while the other worker cuts out the last.
  const reader = createWorker(workerFile, 'reader', budget);
  const painter = createWorker(workerFile, 'painter', budget);
  const recogniser = createWorker(workerFile, 'recogniser', budget);
  const decoder = createWorker(workerFile, 'decoder', budget);
  const largeDecoder = createWorker(workerFile, 'decoder', budget);
  const workers = [reader, painter, recogniser, decoder, largeDecoder];
  const turns = new Turns(MOST_RUNNING);
  let jobs = 0;

  async function enqueue<Result>(
    { ownerId = '', signal }: Caller = {},
    job: (ownerId: string) => Promise<Result>,
  ): Promise<Result> {
    if (jobs >= mostWaiting) {
      const message = 'The server is busy with pictures. Try again shortly.';
      throw new ImagingError('busy', message);
    }
    jobs++;
    return turns
      .take(ownerId, () => {
        signal?.throwIfAborted();
        return job(ownerId);
      })
      .finally(() => jobs--);
  }

  async function sight(
    ownerId: string,
    photo: Source,
  ): Promise<Sighting | null> {
    const state = weights.state();
    const input = { picture: photo, weightsFolder: weights.folder };
    if (state.is !== 'fetching')
      return state.is === 'ready'
        ? recogniser.run(ownerId, 'look', input)
        : null;
    throw new ImagingError(
      'model_pending',
      `Almirah is still fetching what it needs to recognise things (${state.percent}%).`,
    );
  }

  async function toCut(
    ownerId: string,
    picture: Source,
    options: TouchUps,
  ): Promise<ToCut> {
    painter.wake();
    const done =
      !isOpaque(picture) && (await painter.run(ownerId, 'isCut', picture));
    const reading = done
      ? null
      : await reader.run(ownerId, 'read', { picture, box: options.box });
    return { picture, reading, options };
  }

  /** A photo in which nothing is found is left to the drawing of its type. */
  async function toWear(
    ownerId: string,
    pieces: PieceToDress<Source>[],
  ): Promise<PieceToDress<Source>[]> {
    const doubtful = pieces.filter(
      ({ picture }) => picture && !isOpaque(picture),
    );
    const areCut =
      doubtful.length > 0 ? await painter.run(ownerId, 'areCut', doubtful) : [];
    const ready = pieces.map(async piece => {
      const { picture } = piece;
      if (!picture || areCut[doubtful.indexOf(piece)]) return piece;
      const cutout = await painter.run(
        ownerId,
        'cut',
        await toCut(ownerId, picture, {}),
      );
      return { ...piece, picture: cutout && cutout.bytes };
    });
    return Promise.all(ready);
  }

  return {
    render: (picture, caller) =>
      enqueue(caller, async ownerId => {
        const usual = { picture, mostMegabytes: USUAL_DECODING_MEGABYTES };
        const outcome = await decoder.run(ownerId, 'render', usual);
        if (typeof outcome !== 'number') return outcome;
        const needed = FRESH_DECODER_MEGABYTES + outcome;
        const large = largeDecoder.run(ownerId, 'render', { picture }, needed);
        return large as Promise<Renditions>;
      }),

    toJpeg: (wanted, caller) =>
      enqueue(caller, ownerId => decoder.run(ownerId, 'toJpeg', wanted)),

    cutOut: (photo, options, caller) =>
      enqueue(caller, async ownerId =>
        orRefuse(
          await painter.run(
            ownerId,
            'cut',
            await toCut(ownerId, photo, options),
          ),
        ),
      ),

    recognisesAnything: () => weights.state().is !== 'missing',

    recognise: (photo, caller) =>
      enqueue(caller, async ownerId => {
        const [sighting, scores] = await Promise.all([
          sight(ownerId, photo),
          reader.run(ownerId, 'score', photo),
        ]);
        return recognise(sighting, scores);
      }),

    dress: (given, options, caller) =>
      enqueue(caller, async ownerId => {
        const pieces = await toWear(ownerId, given);
        return painter.run(ownerId, 'tryOn', { pieces, options });
      }),

    makeSticker: (picture, { style, ...options }, caller) =>
      enqueue(caller, async ownerId => {
        const input = await toCut(ownerId, picture, options);
        return orRefuse(
          await painter.run(ownerId, 'sticker', { ...input, style }),
        );
      }),

    async close() {
      await Promise.all(workers.map(worker => worker.close()));
    },
  };
}
