import sharp from 'sharp';

/** Lays screenshots side by side in one picture. */
export async function writeStrip(
  pictures: Buffer[],
  file: string,
): Promise<void> {
  await sharp(pictures, {
    join: {
      across: pictures.length,
      shim: 12,
      halign: 'centre',
      background: '#8E8E92',
    },
  }).toFile(file);
}
