import { useMemo, useState } from 'react';

export interface Selection {
  active: boolean;
  ids: ReadonlySet<string>;
  start(id?: string): void;
  toggle(id: string): void;
  set(ids: Iterable<string>): void;
  stop(): void;
}

const NONE: ReadonlySet<string> = new Set();

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const controls = useMemo<Omit<Selection, 'active' | 'ids'>>(
    () => ({
      start: id => setIds(new Set(id ? [id] : [])),
      toggle: id =>
        setIds(current => {
          const next = new Set(current);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      set: all => setIds(new Set(all)),
      stop: () => setIds(null),
    }),
    [],
  );
  return useMemo(
    () => ({ ...controls, active: ids !== null, ids: ids ?? NONE }),
    [controls, ids],
  );
}
