import type { ReactElement } from 'react';

import { shownFields } from '@almirah/core/imports';
import type { ImportedItem } from '@almirah/core/schemas';

import { Card, NoteRow, Row, Sheet } from '../../../components';
import { useServices } from '../../../services';

interface Props {
  item: ImportedItem;
  onClose(): void;
}

/** Longer text goes under its label. */
const FITS_BESIDE = 20;

/** Every field that one row would save. */
export function ImportedFields({ item, onClose }: Props): ReactElement {
  const { locale } = useServices().device;
  const fields = shownFields(item, locale).filter(
    ({ label }) => item.changed?.includes(label) ?? true,
  );
  return (
    <Sheet visible title={item.name} onClose={onClose}>
      <Card label={item.changed ? 'Changes to' : undefined}>
        {fields.map(({ label, text }) =>
          text.length > FITS_BESIDE || text.includes('\n') ? (
            <NoteRow key={label} label={label} text={text} />
          ) : (
            <Row key={label} title={label} value={text} />
          ),
        )}
      </Card>
    </Sheet>
  );
}
