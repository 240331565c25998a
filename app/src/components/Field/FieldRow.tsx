import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../Button/IconButton';
import { Row } from '../Row/Row';

interface Props extends Omit<ComponentProps<typeof Row>, 'title'> {
  label: string;
  value: string;
  onClear?: () => void;
}

/** A field that shows its value, and is changed in a picker or a sheet. */
export function FieldRow({ label, onClear, ...row }: Props): ReactElement {
  return (
    <Row
      title={label}
      label={`${label}, ${row.value}`}
      valueTone="accent"
      chevron={false}
      accessory={
        onClear && (
          <IconButton
            icon="close-circle"
            variant="quiet"
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )
      }
      {...row}
    />
  );
}
