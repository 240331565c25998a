import { type ReactElement, useState } from 'react';

import { listWords, plural } from '@almirah/core/basics/text';
import type { ImportChoices, ImportReading } from '@almirah/core/schemas';

import { OptionPicker, Row } from '../../../components';

interface Props {
  sheets: ImportReading['sheets'];
  onCorrect(choices: ImportChoices): void;
}

/** Which of a workbook's sheets are read. */
export function SheetsRow({ sheets, onCorrect }: Props): ReactElement {
  const [ticked, setTicked] = useState<string[]>();
  const chosen = sheets.flatMap(sheet => (sheet.chosen ? sheet.name : []));
  const others = sheets.flatMap(sheet => (sheet.chosen ? [] : sheet.name));

  function toggle(name: string): void {
    setTicked((names = []) =>
      names.includes(name)
        ? names.filter(one => one !== name)
        : [...names, name],
    );
  }

  function finish(): void {
    if (ticked?.length && ticked.join() !== chosen.join())
      onCorrect({ sheets: ticked });
    setTicked(undefined);
  }

  return (
    <>
      <Row
        icon="table-multiple"
        hue="green"
        title={`${chosen.length} of ${sheets.length} sheets`}
        subtitle={
          others.length > 0
            ? `Leaves out ${listWords(others)}`
            : listWords(chosen)
        }
        value="Choose"
        valueTone="accent"
        chevron={false}
        onPress={() => setTicked(chosen)}
      />
      <OptionPicker
        multiple
        visible={ticked !== undefined}
        title="Sheets to import"
        options={sheets.map(({ name, rows }) => ({
          value: name,
          label: name,
          detail: plural(rows, 'row'),
        }))}
        selected={ticked ?? []}
        onPick={toggle}
        onClose={finish}
      />
    </>
  );
}
