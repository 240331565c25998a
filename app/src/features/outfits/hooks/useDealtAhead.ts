import { useEffect, useMemo } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { once } from 'es-toolkit/function';

import type { Stylist } from '@almirah/core/wardrobe/stylist';

import { whenIdle } from '../../../hooks';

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
  useEffect(() => (isWanted ? whenIdle([deal]) : undefined), [deal, isWanted]);
  return deal;
}
