import { useEffect, useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { once } from 'es-toolkit/function';

import type { Stylist } from '@almirah/core/wardrobe/stylist';

import { whenIdle } from '../../../hooks';
import { usePiecesOf } from '../../../shared/looks';
import { usePicturesAhead } from '../../../shared/pictures';

type Request = Parameters<Stylist['suggest']>[0];

/** Suggestions that are worked out while the owner looks at the last ones. */
export function useDealtAhead(
  stylist: Stylist,
  request: Request,
  isLikely: boolean,
): () => ReturnType<Stylist['suggest']> {
  const isWanted = useIsFocused() && isLikely;
  const asked = JSON.stringify(request);
  const deal = useMemo(
    () => once(() => stylist.suggest(JSON.parse(asked))),
    [stylist, asked],
  );
  const piecesOf = usePiecesOf();
  const fetchAhead = usePicturesAhead();
  useEffect(() => {
    if (!isWanted) return;
    return whenIdle([
      () => fetchAhead(piecesOf(deal().looks[0]?.itemIds ?? [])),
    ]);
  }, [deal, isWanted, piecesOf, fetchAhead]);
  return deal;
}
