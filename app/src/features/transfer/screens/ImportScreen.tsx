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
import { Introduction } from '../components/Introduction';
import { NearMatches } from '../components/NearMatches';
import { Outcome } from '../components/Outcome';
import { isUndecided, Questions } from '../components/Questions';
import { SheetsRow } from '../components/SheetsRow';
import { SheetSummary } from '../components/SheetSummary';
import { useImportPreview } from '../hooks/useImportPreview';
import { useSaveImport } from '../hooks/useSaveImport';
import { useSheetReading } from '../hooks/useSheetReading';

export function ImportScreen(): ReactElement {
  const { navigate } = useNavigation();
  const online = useOnline();
  const { sheet, busy, failure, pick, correct } = useSheetReading();
  const { progress, saveImport } = useSaveImport();
  const { preview, tooMany, answer } = useImportPreview(sheet);

  const items = preview?.items ?? [];
  const undecided = sheet !== undefined && isUndecided(sheet);
  const isHeldUp =
    undecided || tooMany || preview?.nearMatches.some(match => !match.answer);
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
    if (isHeldUp)
      return <Button label="Import" disabled busy={busy} onPress={finish} />;
    if (items.length > 0)
      return (
        <Button label={`Import ${counted}`} busy={busy} onPress={finish} />
      );
    return (
      <Button
        label={sheet ? 'Choose another file' : 'Choose a file'}
        busy={busy}
        disabled={!online}
        onPress={pick}
      />
    );
  }

  const offlineReason = useOfflineReason(
    sheet ? 'make corrections' : 'read a spreadsheet',
  );
  const error = failure ?? tooMany;
  const notice = online ? (
    error && <Banner tone="error" message={error} />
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
      {sheet && preview ? (
        <>
          <SheetSummary
            name={sheet.name}
            preview={undecided ? undefined : preview}
            onChange={online ? pick : undefined}
          >
            {preview.sheets.length > 0 && (
              <SheetsRow sheets={preview.sheets} onCorrect={correct} />
            )}
          </SheetSummary>
          <Questions sheet={sheet} onAnswer={correct} />
          <ColumnsCard
            columns={preview.columns}
            hasHeadings={preview.hasHeadings}
            onCorrect={correct}
          />
          {!undecided && (
            <>
              <NearMatches matches={preview.nearMatches} onAnswer={answer} />
              <Outcome {...preview} />
            </>
          )}
        </>
      ) : (
        <Introduction />
      )}
    </ModalScreen>
  );
}
