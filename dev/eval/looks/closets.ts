import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import sharp from 'sharp';

import { kindById, type KindId, traitsOf } from '@almirah/core/catalogue';
import { applyEdit, create, newId } from '@almirah/core/records';
import { type Fields, type Garment, isGarment } from '@almirah/core/schemas';
import { drawGarment } from '@almirah/core/wardrobe/drawing';
import type { Imaging, Recognition } from '@almirah/imaging';

import { newReplica } from '../../../core/test/newReplica';
import { weights } from '../../../imaging/test/realInputs';
import { startImaging } from '../../../imaging/test/startImaging';
import { fromRecognition } from '../../../server/src/ai/draft';
import { unlessNothingFound } from '../photos';

export type ShownGarment = Garment & { picture: Buffer };

/** What the models make of a photo, as it is kept on disk. */
interface Sighting {
  seen:
    | (Omit<Recognition, 'kind' | 'kinds'> & { kind?: KindId; kinds: KindId[] })
    | null;
  aspect: number;
  picture: string;
}

export const TODAY = '2027-01-08';
const CACHE = '.local/eval/sightings';
/** A change to any file in these makes the models look again. */
const MODEL_FOLDERS = ['imaging/models', 'imaging/src/recognition'];
const PICTURE_SIDE = 400;

const now = `${TODAY}T08:00:00.000Z`;
const account = newReplica(now);

/** As a new account would store it, under an id that is the same in every run. */
function added(id: string, fields: Fields<'items'>): Garment | null {
  const change = create('items', fields);
  const edit = { id: newId(), updatedAt: now, today: TODAY, changes: [change] };
  const item = applyEdit(account, edit).tables.items[change.id]!;
  return isGarment(item) ? { ...item, id } : null;
}

function hashOf(...contents: Buffer[]): string {
  const hash = createHash('sha256');
  for (const content of contents) hash.update(content);
  return hash.digest('hex').slice(0, 16);
}

async function modelVersion(): Promise<string> {
  const files: Buffer[] = [];
  for (const folder of MODEL_FOLDERS) {
    for (const name of (await readdir(folder)).sort()) {
      files.push(await readFile(join(folder, name)));
    }
  }
  return hashOf(...files);
}

async function lookAt(imaging: Imaging, photo: Buffer): Promise<Sighting> {
  const seen = await imaging.recognise(photo);
  const cutout = await unlessNothingFound(imaging.cutOut(photo, {}));
  const { data, info } = await sharp(cutout?.bytes ?? photo)
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside' })
    .webp({ effort: 0 })
    .toBuffer({ resolveWithObject: true });
  return {
    seen: seen && {
      ...seen,
      kind: seen.kind?.id,
      kinds: seen.kinds.map(({ id }) => id),
    },
    aspect: info.width / info.height,
    picture: data.toString('base64'),
  };
}

/** Recognised and cut out as the server would, with nothing corrected. */
export async function photographed(paths: string[]): Promise<ShownGarment[]> {
  const cache = join(CACHE, await modelVersion());
  await mkdir(cache, { recursive: true });
  await weights.fetch(console);
  const imaging = startImaging();
  const closet: ShownGarment[] = [];
  for (const path of paths) {
    const photo = await readFile(path);
    const file = join(cache, `${hashOf(photo)}.json`);
    if (!existsSync(file)) {
      await writeFile(file, JSON.stringify(await lookAt(imaging, photo)));
    }
    const { seen, aspect, picture }: Sighting = JSON.parse(
      await readFile(file, 'utf8'),
    );
    const { draft } = fromRecognition(
      seen && {
        ...seen,
        kind: kindById(seen.kind),
        kinds: seen.kinds.map(id => kindById(id)),
      },
      Object.values(account.tables.categories),
    );
    const garment = added(basename(path), { name: 'Unnamed', ...draft });
    if (!garment) continue;
    closet.push({
      ...garment,
      clothing: { ...garment.clothing, cutoutKey: path, cutoutAspect: aspect },
      picture: Buffer.from(picture, 'base64'),
    });
  }
  await imaging.close();
  return closet;
}

/** One name a line, each drawn as the app draws a garment with no photo. */
export async function typed(file: string): Promise<ShownGarment[]> {
  const lines = (await readFile(file, 'utf8')).split('\n');
  return lines.flatMap((line, at) => {
    const name = line.trim();
    const garment = name && added(`${at} ${name}`, { name, clothing: {} });
    if (!garment) return [];
    return { ...garment, picture: Buffer.from(drawGarment(traitsOf(garment))) };
  });
}
