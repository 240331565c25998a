import { type ReactElement, useState } from 'react';

import { type Action, ActionRow, Card } from '../../../../components';

interface Props<T> {
  title: string;
  detail?: string;
  /** Newest first. */
  entries: readonly T[];
  draw: (entry: T, index: number) => ReactElement;
  add: Action;
}

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** The latest few entries of a history, with a way to see more or add one. */
export function LogCard<T>({
  entries,
  draw,
  add,
  ...heading
}: Props<T>): ReactElement {
  const [count, setCount] = useState(FIRST_SHOWN);
  return (
    <Card {...heading}>
      {entries.slice(0, count).map(draw)}
      {entries.length > count && (
        <ActionRow
          icon="chevron-down"
          label="Show more"
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
      <ActionRow icon="plus" {...add} />
    </Card>
  );
}
