import type { ReactElement } from 'react';

import { MAX_IMPORT_MEGABYTES } from '@almirah/core/schemas';

import { Card, EmptyState, Row } from '../../../components';

export function Introduction(): ReactElement {
  return (
    <>
      <Card>
        <EmptyState
          icon="file-table-outline"
          title="Bring in a spreadsheet"
          message="You see what it would add or change before anything is saved."
        />
      </Card>
      <Card
        label="Works with"
        footer={`Excel (.xlsx), CSV or TSV, up to ${MAX_IMPORT_MEGABYTES} MB.`}
      >
        <Row
          icon="table"
          hue="green"
          title="A sheet of your own"
          subtitle="Only the names are needed"
        />
        <Row
          icon="hanger"
          hue="indigo"
          title="A list of your clothes"
          subtitle="Types and colours are read too"
        />
        <Row
          icon="package-variant"
          hue="amber"
          title="An export"
          subtitle="From Almirah, Homebox, Sortly, Amazon, Goodreads or Discogs"
        />
      </Card>
    </>
  );
}
