import type { ReactElement } from 'react';

import { relativeDay } from '@almirah/core/basics/dates';
import { capitalise, formatCount, plural } from '@almirah/core/basics/text';

import { Card, PushedScreen, Row, Stack } from '../../../components';
import { useAccountState, useToday } from '../../../hooks';
import { Thumbnail } from '../../../shared/pictures';
import { RefusedEdit, RefusedPhoto } from '../components/Refusals';
import { SyncSummary } from '../components/SyncSummary';
import { describeEdit } from '../describeEdit';

/** A queue can hold thousands. The rest move up as these leave. */
const SHOWN = 20;

function andMore({ length }: unknown[]): string | undefined {
  return length > SHOWN
    ? `And ${formatCount(length - SHOWN)} more.`
    : undefined;
}

export function SyncStatusScreen(): ReactElement {
  const { queue, current } = useAccountState(state => state.records);
  const photos = Object.entries(useAccountState(state => state.photos));
  const today = useToday();

  const waitingEdits = queue.filter(({ failure }) => !failure);
  const waitingPhotos = photos.filter(([, reason]) => !reason);
  const refusals = [
    ...queue.flatMap(queued =>
      queued.failure ? <RefusedEdit key={queued.edit.id} {...queued} /> : [],
    ),
    ...photos.flatMap(([key, reason]) =>
      reason ? <RefusedPhoto key={key} pictureKey={key} reason={reason} /> : [],
    ),
  ];

  return (
    <PushedScreen title="Sync">
      <SyncSummary />
      {refusals.slice(0, SHOWN)}

      {waitingPhotos.length > 0 && (
        <Card
          padded
          label={`${plural(waitingPhotos.length, 'photo')} to upload`}
          footer={andMore(waitingPhotos)}
        >
          <Stack row wrap gap="sm">
            {waitingPhotos.slice(0, SHOWN).map(([key]) => (
              <Thumbnail key={key} pictureKey={key} />
            ))}
          </Stack>
        </Card>
      )}

      {waitingEdits.length > 0 && (
        <Card
          label={`${plural(waitingEdits.length, 'change')} to send`}
          footer={andMore(waitingEdits)}
        >
          {waitingEdits.slice(0, SHOWN).map(({ edit }) => (
            <Row
              key={edit.id}
              title={describeEdit(edit, current)}
              subtitle={capitalise(relativeDay(edit.today, today))}
            />
          ))}
        </Card>
      )}
    </PushedScreen>
  );
}
