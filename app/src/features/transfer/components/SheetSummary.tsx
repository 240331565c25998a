import type { ReactElement, ReactNode } from 'react';

import { formatCount } from '@almirah/core/basics/text';
import type { ImportPreview } from '@almirah/core/schemas';

import { Card, Row } from '../../../components';

interface Props {
  name: string;
  /** Left out while a question keeps the counts from meaning anything. */
  preview: ImportPreview | undefined;
  onChange?(): void;
  children: ReactNode;
}

/** Every row of the file is in one of these. */
function countsOf({
  items,
  unchanged,
  problems,
  nearMatches,
  layoutRows,
}: ImportPreview): string {
  const added = items.filter(({ action }) => action === 'add').length;
  return Object.entries({
    'to add': added,
    'to update': items.length - added,
    'to decide': nearMatches.filter(({ answer }) => !answer).length,
    'here already': unchanged,
    'left out': problems.length,
    [layoutRows.length === 1 ? 'not an item' : 'not items']: layoutRows.length,
  })
    .flatMap(([words, count]) =>
      count ? `${formatCount(count)} ${words}` : [],
    )
    .join(', ');
}

export function SheetSummary({
  name,
  preview,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <Card>
      <Row
        strong
        icon="file-table-outline"
        hue="teal"
        title={name}
        subtitle={preview ? countsOf(preview) : 'Needs an answer first'}
        value={onChange && 'Change'}
        valueTone="accent"
        chevron={false}
        onPress={onChange}
      />
      {children}
    </Card>
  );
}
