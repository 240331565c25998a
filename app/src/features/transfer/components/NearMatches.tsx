import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { plural } from '@almirah/core/basics/text';
import { contrast } from '@almirah/core/imports';
import type { MatchAnswer, NearMatch } from '@almirah/core/schemas';

import { Chip, ChipRow, Divider, Text } from '../../../components';
import { useServices } from '../../../services';
import { space } from '../../../theme';
import type { Answers } from '../hooks/useImportPreview';

import { Either, Question } from './Question';
import { ShortList } from './ShortList';

interface Props {
  matches: NearMatch[];
  onAnswer(answers: Answers): void;
}

const ANSWERS: [MatchAnswer, string][] = [
  ['same', 'The same thing'],
  ['different', 'Another one'],
];

function NearMatchRow({
  match,
  onAnswer,
}: { match: NearMatch } & Pick<Props, 'onAnswer'>): ReactElement {
  const { locale } = useServices().device;
  const { key, row, item, other, earlierRow } = match;
  const sides = [
    [`Row ${row}`, contrast(item, other, locale)],
    [
      earlierRow ? `Row ${earlierRow}` : 'You have',
      contrast(other, item, locale),
    ],
  ];
  return (
    <>
      <Divider />
      <View style={styles.match}>
        <Text>{item.name}</Text>
        {sides.map(([side, details]) => (
          <Text
            key={side}
            variant="footnote"
            tone="secondary"
            numberOfLines={3}
          >
            {side}: {details}
          </Text>
        ))}
        <ChipRow wrap label={item.name}>
          {ANSWERS.map(([answer, label]) => (
            <Chip
              key={answer}
              tinted
              label={label}
              selected={answer === match.answer}
              onPress={() => onAnswer({ [key]: answer })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

/** Asks about rows that may be things that the owner has already. */
export function NearMatches({ matches, onAnswer }: Props): ReactElement {
  const [ofAll] =
    ANSWERS.find(([answer]) =>
      matches.every(match => match.answer === answer),
    ) ?? [];
  return (
    <>
      {matches.length > 1 && (
        <Question
          title={`Do you have these ${plural(matches.length, 'thing')} already?`}
          detail="Answer for all of them, or for each below."
        >
          <Either
            labels={{ same: 'Yes, all', different: 'No, none' }}
            answer={ofAll}
            onAnswer={answer =>
              onAnswer(
                Object.fromEntries(matches.map(({ key }) => [key, answer])),
              )
            }
          />
        </Question>
      )}
      <ShortList
        label="Perhaps here already"
        footer="The same thing takes the file’s details. Another one is added."
        rows={matches}
        renderRow={match => <NearMatchRow match={match} onAnswer={onAnswer} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  match: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
