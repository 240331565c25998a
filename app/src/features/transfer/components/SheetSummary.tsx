import type { ReactElement } from 'react';

import { formatCount } from '@almirah/core/basics/text';

import { Card, Row } from '../../../components';
import type { ReadSheet } from '../hooks/useSheetPreview';

interface Props {
  sheet: ReadSheet;
  /** Whether a question must be answered before the counts mean anything. */
  undecided: boolean;
  onChange?(): void;
}

function countsOf({ preview }: ReadSheet): string {
  const { items, unchanged, problems } = preview;
  const added = items.filter(({ action }) => action === 'add').length;
  return Object.entries({
    'to add': added,
    'to update': items.length - added,
    'here already': unchanged,
    'left out': problems.length,
  })
    .flatMap(([words, count]) =>
      count ? `${formatCount(count)} ${words}` : [],
    )
    .join(', ');
}

export function SheetSummary({
  sheet,
  undecided,
  onChange,
}: Props): ReactElement {
  return (
    <Card>
      <Row
        strong
        icon="file-table-outline"
        hue="teal"
        title={sheet.name}
        subtitle={undecided ? 'One question first' : countsOf(sheet)}
        value={onChange && 'Change'}
        valueTone="accent"
        chevron={false}
        onPress={onChange}
      />
    </Card>
  );
}
