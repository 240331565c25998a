import { useState } from 'react';
import { difference } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import { CUTOUT_FIELDS, type Garment } from '@almirah/core/schemas';
import { lookKey } from '@almirah/core/wardrobe/pieces';

import { useGarments } from '../../../shared/looks';

function keyOf(garments: Garment[]): string {
  return lookKey(
    garments.map(({ id, name, status, kindId, clothing }) => {
      const labels = JSON.stringify(omit(clothing, CUTOUT_FIELDS));
      return [id, name, status, kindId, labels].join();
    }),
  );
}

/** Changes with whatever a rule reads, but not with a wear or a new picture. */
export function useClosetVersion(): number {
  const now = useGarments();
  const [{ before, version }, setKnown] = useState({ before: now, version: 0 });
  if (now === before) return version;
  const isAlike =
    keyOf(difference(now, before)) === keyOf(difference(before, now));
  const next = isAlike ? version : version + 1;
  setKnown({ before: now, version: next });
  return next;
}
