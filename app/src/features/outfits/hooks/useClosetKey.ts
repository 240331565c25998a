import { useMemo } from 'react';
import { omit } from 'es-toolkit/object';

import { CUTOUT_FIELDS } from '@almirah/core/schemas';
import { lookKey } from '@almirah/core/wardrobe/pieces';

import { useGarments } from '../../../shared/looks';

/** Changes with whatever a rule reads, but not with a wear or a new picture. */
export function useClosetKey(): string {
  const garments = useGarments();
  return useMemo(
    () =>
      lookKey(
        garments.map(({ id, name, status, kindId, clothing }) => {
          const labels = JSON.stringify(omit(clothing, CUTOUT_FIELDS));
          return [id, name, status, kindId, labels].join();
        }),
      ),
    [garments],
  );
}
