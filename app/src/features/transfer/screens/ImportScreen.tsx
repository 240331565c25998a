import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';

import {
  Banner,
  Button,
  ModalScreen,
  ProgressBar,
  Stack,
} from '../../../components';
import { useOfflineReason, useOnline } from '../../../hooks';
import { ColumnsCard } from '../components/ColumnsCard';
import { DateQuestion } from '../components/DateQuestion';
import { Introduction } from '../components/Introduction';
import { Outcome } from '../components/Outcome';
import { SheetSummary } from '../components/SheetSummary';
import { useSaveImport } from '../hooks/useSaveImport';
import { useSheetPreview } from '../hooks/useSheetPreview';

export function ImportScreen(): ReactElement {
  const { navigate } = useNavigation();
  const online = useOnline();
  const { sheet, reading, failure, pick, correct } = useSheetPreview();
  const { progress, saveImport } = useSaveImport();

  const items = sheet?.preview.items ?? [];
  const question = sheet?.preview.dateQuestion;
  const undecided = Boolean(question && !sheet.choices.dateOrder);
  const counted = plural(items.length, 'item');

  async function finish(): Promise<void> {
    // Some of a large sheet may be saved by then, so a failure reads it again.
    if (!(await saveImport(items, `Imported ${counted}`))) correct({});
    else if (items.every(item => item.clothing))
      navigate('Wardrobe', { view: 'closet' });
    else navigate('Items');
  }

  function mainAction(): ReactElement {
    if (progress !== null)
      return <ProgressBar label="Importing" value={progress} />;
    if (undecided)
      return <Button label="Import" disabled busy={reading} onPress={finish} />;
    if (items.length > 0)
      return (
        <Button label={`Import ${counted}`} busy={reading} onPress={finish} />
      );
    return (
      <Button
        label={sheet ? 'Choose another file' : 'Choose a file'}
        busy={reading}
        disabled={!online}
        onPress={pick}
      />
    );
  }

  const offlineReason = useOfflineReason(
    sheet ? 'make corrections' : 'read a spreadsheet',
  );
  const notice = online ? (
    failure && <Banner tone="error" message={failure} />
  ) : (
    <Banner icon="cloud-off-outline" message={offlineReason} />
  );

  return (
    <ModalScreen
      title="Import"
      footer={
        <Stack gap="sm">
          {notice}
          {mainAction()}
        </Stack>
      }
    >
      {sheet ? (
        <>
          <SheetSummary
            sheet={sheet}
            undecided={undecided}
            onChange={online ? pick : undefined}
          />
          {question && (
            <DateQuestion
              question={question}
              answer={sheet.choices.dateOrder}
              onAnswer={dateOrder => correct({ dateOrder })}
            />
          )}
          <ColumnsCard columns={sheet.preview.columns} onCorrect={correct} />
          {!undecided && <Outcome {...sheet.preview} />}
        </>
      ) : (
        <Introduction />
      )}
    </ModalScreen>
  );
}
