// Usage: npm run eval:looks -- FOLDER... [--seed N]
//        npm run eval:looks -- NAMES.txt
// Draws what a new owner is offered in each weather, for casual wear, work and a
// party: from 40 photos that the seed picks, or from one name a line.

import { mkdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

import { OCCASION_LABELS, WEATHER_LABELS } from '@almirah/core/catalogue';
import { WEATHERS } from '@almirah/core/schemas';
import { createStylist } from '@almirah/core/wardrobe/stylist';

import { writeContactSheet } from '../contactSheet';
import { drawAtRandom, photosIn, readArguments } from '../photos';

import { photographed, TODAY, typed } from './closets';
import { type LookRow, writeLookSheet } from './sheet';

const PHOTOS = 40;
const OCCASIONS = ['casual', 'work', 'party'] as const;
const SKIES = [
  ...WEATHERS.map(weather => ({ weather, rain: false })),
  { weather: 'mild', rain: true } as const,
];

const { folders, seed } = readArguments('eval:looks');
const names = folders.find(path => path.endsWith('.txt'));
const closet = names
  ? await typed(names)
  : await photographed(drawAtRandom(photosIn(folders), PHOTOS, seed));
const stylist = createStylist(
  {
    garments: closet,
    daysUsed: () => [],
    outfits: [],
    calendarEntries: [],
    dismissedLooks: [],
  },
  TODAY,
);

const out = join('.local/eval/looks', names ? parse(names).name : seed);
await mkdir(out, { recursive: true });
const lines: string[] = [];
for (const sky of SKIES) {
  const rows = OCCASIONS.map((occasion): LookRow => {
    const { looks, missing } = stylist.suggest({
      ...sky,
      occasion,
      fewestPieces: 1,
    });
    return {
      title: `${WEATHER_LABELS[sky.weather]}${sky.rain ? ', rain' : ''} · ${OCCASION_LABELS[occasion]}`,
      missing,
      looks: looks.map(look => ({
        ...look,
        pieces: look.itemIds.map(id => closet.find(it => it.id === id)!),
      })),
    };
  });
  await writeLookSheet(
    join(out, `${sky.rain ? 'rain' : sky.weather}.png`),
    rows,
  );
  for (const { title, looks, missing } of rows) {
    lines.push(`${title} ${missing ?? ''}`);
    for (const { pieces, reason, missing: note = '' } of looks) {
      lines.push(
        `  ${pieces.map(it => it.name).join(', ')} | ${reason} | ${note}`,
      );
    }
  }
}
await writeFile(join(out, 'looks.txt'), `${lines.join('\n')}\n`);
await writeContactSheet(
  join(out, 'closet.png'),
  closet.map(({ picture, name, clothing }) => ({
    picture,
    caption: clothing.department === 'children' ? `Child’s: ${name}` : name,
  })),
  { columns: 8, tileHeight: 220 },
);
console.log(`Looks from ${closet.length} garments are in ${out}`);
