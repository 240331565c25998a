import type { ReactElement } from 'react';

import type { ImportPreview } from '@almirah/core/schemas';

import { NoteRow } from '../../../components';

import { ImportedRow } from './ImportedRow';
import { ShortList } from './ShortList';

/** The rows that an import would leave out, change and add. */
export function Outcome({ items, problems }: ImportPreview): ReactElement {
  return (
    <>
      <ShortList
        label="Left out"
        footer="You can mend these in the sheet and import it again. Rows that are here already are not added twice."
        rows={problems}
        renderRow={({ row, name, message }) => (
          <NoteRow
            label={name ? `Row ${row} · ${name}` : `Row ${row}`}
            text={message}
          />
        )}
      />
      <ShortList
        label="To update"
        rows={items.filter(({ action }) => action === 'update')}
        renderRow={item => <ImportedRow item={item} />}
      />
      <ShortList
        label="To add"
        rows={items.filter(({ action }) => action === 'add')}
        renderRow={item => <ImportedRow item={item} />}
      />
    </>
  );
}
