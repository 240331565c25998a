import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Contents } from '@almirah/core/belongings/lists';

import {
  Button,
  ButtonRow,
  Chip,
  ProgressBar,
  Stack,
  Text,
} from '../../../components';
import { ItemChooser } from '../../../shared/items';
import { useCurrentBox } from '../hooks/useCurrentBox';
import { useListActions } from '../hooks/useListActions';
import type { ListExport } from '../hooks/useListExport';

import { BoxSheet } from './BoxSheet';

interface Props {
  contents: Contents;
  exporting: ListExport;
}

const MAKING_PDF = 'Making the PDF';

export function ListFooter({ contents, exporting }: Props): ReactElement {
  if (exporting.progress !== null) {
    return (
      <Stack row align="center" gap="md">
        <Stack grow gap="xs">
          <Text variant="callout">{MAKING_PDF}…</Text>
          <ProgressBar label={MAKING_PDF} value={exporting.progress} />
        </Stack>
        <Button label="Cancel" variant="plain" onPress={exporting.cancel} />
      </Stack>
    );
  }
  return contents.list.completedAt ? (
    <Button {...exporting.pdf} />
  ) : (
    <OpenListFooter contents={contents} exporting={exporting} />
  );
}

function OpenListFooter({ contents, exporting }: Props): ReactElement {
  const { list, lines } = contents;
  const actions = useListActions(contents);
  const [box, setBox] = useCurrentBox(list);
  const [choosing, setChoosing] = useState<'items' | 'box'>();
  const close = (): void => setChoosing(undefined);
  const listed = useMemo(() => list.entries.map(entry => entry.itemId), [list]);
  const filling = list.type === 'moving' || lines.length === 0;

  return (
    <>
      <ButtonRow>
        {list.type === 'moving' && (
          <Stack justify="center" style={styles.box}>
            <Chip
              dropdown
              icon="package-variant"
              label={box ? `Into ${box}` : 'No box'}
              onPress={() => setChoosing('box')}
            />
          </Stack>
        )}
        <Button
          label="Add items"
          icon={filling ? 'plus' : undefined}
          grow={filling}
          variant={filling ? 'filled' : 'tinted'}
          onPress={() => setChoosing('items')}
        />
        {!filling && list.type === 'report' && (
          <Button grow {...exporting.pdf} />
        )}
        {!filling && list.type === 'donation' && (
          <Button
            grow
            icon="check"
            label="Complete"
            onPress={actions.confirmComplete}
          />
        )}
      </ButtonRow>
      <ItemChooser
        visible={choosing === 'items'}
        title={box ? `Add to ${box}` : 'Add items'}
        excludeIds={listed}
        onChoose={ids => actions.add(ids, box)}
        onClose={close}
      />
      {choosing === 'box' && (
        <BoxSheet
          title="Current box"
          contents={contents}
          ticked={box}
          onPick={setBox}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { maxWidth: '50%' } });
