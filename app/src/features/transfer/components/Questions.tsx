import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import type { ImportChoices, SheetField } from '@almirah/core/schemas';

import { Card, Row } from '../../../components';
import type { ReadSheet } from '../hooks/useSheetReading';

import { Either, Question } from './Question';

interface Props {
  sheet: ReadSheet;
  onAnswer(choices: ImportChoices): void;
}

const PERHAPS: Partial<Record<SheetField, string>> = {
  purchasePriceMinor: 'what you paid',
  purchaseDate: 'when you bought them',
};

/** Whether a question must be answered before the counts mean anything. */
export function isUndecided({ reading, choices }: ReadSheet): boolean {
  return Boolean(
    (reading.dateQuestion && !choices.dateOrder) ||
    (reading.amountQuestion && !choices.amountsFor) ||
    reading.columns.some(({ perhaps }) => perhaps === 'name'),
  );
}

/** What the file does not say, and only the owner can. */
export function Questions({ sheet, onAnswer }: Props): ReactElement {
  const { dateQuestion, amountQuestion } = sheet.reading;
  const columns = sheet.reading.columns.map((column, at) => ({
    ...column,
    at,
  }));
  const names = columns.filter(({ perhaps }) => perhaps === 'name');

  if (names.length > 0) {
    return (
      <Card
        title="Which column holds the names?"
        footer="If none does, add one to the file and choose it again."
      >
        {names.map(({ heading, sample, at }) => (
          <Row
            key={at}
            title={heading}
            subtitle={sample}
            onPress={() => onAnswer({ columns: { [at]: 'name' } })}
          />
        ))}
      </Card>
    );
  }
  return (
    <>
      {dateQuestion && (
        <Question
          title={`Which date is ${dateQuestion.text}?`}
          detail="The other dates are read the same way."
        >
          <Either
            labels={mapValues(dateQuestion.readings, day => formatDay(day))}
            answer={sheet.choices.dateOrder}
            onAnswer={dateOrder => onAnswer({ dateOrder })}
          />
        </Question>
      )}
      {amountQuestion && (
        <Question
          title={`Is ${amountQuestion.text} for one, or for all ${amountQuestion.quantity}?`}
          detail={`It stands beside “${amountQuestion.name}”. The other amounts are read the same way.`}
        >
          <Either
            labels={{ each: 'For one', all: 'For all' }}
            answer={sheet.choices.amountsFor}
            onAnswer={amountsFor => onAnswer({ amountsFor })}
          />
        </Question>
      )}
      {columns.map(
        ({ heading, sample, perhaps, at }) =>
          perhaps && (
            <Question
              key={at}
              title={`Is “${heading}” ${PERHAPS[perhaps]}?`}
              detail={`It starts with ${sample}. If not, it stays in the notes.`}
            >
              <Either
                labels={{ yes: 'Yes', no: 'No' }}
                answer={null}
                onAnswer={answer =>
                  onAnswer({
                    columns: { [at]: answer === 'yes' ? perhaps : 'note' },
                  })
                }
              />
            </Question>
          ),
      )}
    </>
  );
}
