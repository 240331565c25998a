import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../../../components';
import { useOnline } from '../../../hooks';

interface Props {
  label: string;
  questions: readonly string[];
  onAsk: (question: string) => unknown;
}

export function QuestionChips({
  label,
  questions,
  onAsk,
}: Props): ReactElement | null {
  const online = useOnline();
  if (questions.length === 0) return null;
  return (
    <ChipRow wrap label={label}>
      {questions.map(question => (
        <Chip
          key={question}
          tinted
          label={question}
          disabled={!online}
          onPress={() => onAsk(question)}
        />
      ))}
    </ChipRow>
  );
}
