import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  adviceFacts,
  adviseOn,
  dayOfLastUse,
  LAST_USES,
} from '@almirah/core/belongings/advice';
import type { Change, Item } from '@almirah/core/schemas';
import { logUses } from '@almirah/core/wardrobe/calendar';

import {
  ActionRow,
  afterSheetCloses,
  Button,
  ButtonRow,
  Card,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import { useAccount, useHome, useRow, useSave, useToday } from '../../../hooks';
import { useServices } from '../../../services';
import { ItemRow } from '../../../shared/items';
import { ItemPicture } from '../../../shared/pictures';

interface Props {
  items: Item[];
  onFinish: () => void;
  onClose: () => void;
}

const PICTURE_SIDE = 132;

/** Asks after each item in turn, and then advises on them all. */
export function LastUseSheet({
  items,
  onFinish,
  onClose,
}: Props): ReactElement {
  const account = useAccount();
  const today = useToday();
  const save = useSave();
  // For each answer so far, what takes it back.
  const [undos, setUndos] = useState<Change[][]>([]);
  const item = items[undos.length];

  function next(undo: Change[]): void {
    setUndos([...undos, undo]);
    if (item === items.at(-1)) onFinish();
  }

  async function answer(asked: Item, daysAgo: number): Promise<void> {
    const day = dayOfLastUse(asked, daysAgo, today);
    const { changes, undo } = logUses([asked.id], day, account.records());
    if (changes.length === 0 || (await save(changes))) next(undo);
  }

  async function back(): Promise<void> {
    const undo = undos.at(-1) ?? [];
    if (undo.length === 0 || (await save(undo))) setUndos(undos.slice(0, -1));
  }

  return (
    <Sheet
      visible
      title={item ? `${undos.length + 1} of ${items.length}` : 'Worth keeping?'}
      closeLabel={item ? 'Close' : 'Done'}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            grow
            variant="plain"
            label="Back"
            disabled={undos.length === 0}
            onPress={back}
          />
          {item && (
            <Button
              grow
              variant="plain"
              label="Skip"
              onPress={() => next([])}
            />
          )}
        </ButtonRow>
      }
    >
      {item ? (
        <>
          <Stack align="center" gap="sm" aria-live="polite">
            <ItemPicture key={item.id} item={item} side={PICTURE_SIDE} />
            <Text heading variant="title">
              {item.name}
            </Text>
          </Stack>
          <Card
            label={`When did you last ${item.clothing ? 'wear' : 'use'} this?`}
          >
            {Object.entries(LAST_USES).map(([label, daysAgo]) => (
              <ActionRow
                key={label}
                label={label}
                onPress={() => answer(item, daysAgo)}
              />
            ))}
          </Card>
        </>
      ) : (
        <Card>
          {items.map(({ id }) => (
            <AdviceRow key={id} id={id} onLeave={onClose} />
          ))}
        </Card>
      )}
    </Sheet>
  );
}

function AdviceRow({
  id,
  onLeave,
}: {
  id: string;
  onLeave: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const { locale } = useServices().device;
  const home = useHome();
  const item = useRow('items', id);
  if (!item) return null;
  const { verdict, headline, reason } = adviseOn(
    adviceFacts(item, home, locale),
  );
  return (
    <ItemRow
      item={item}
      value={null}
      caption={
        <>
          <Text weight="medium" tone={verdict === 'keep' ? 'text' : 'accent'}>
            {headline}.
          </Text>{' '}
          {reason}.
        </>
      }
      onPress={() => {
        onLeave();
        afterSheetCloses(() => navigation.navigate('ItemDetail', { id }));
      }}
    />
  );
}
