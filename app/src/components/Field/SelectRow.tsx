import { Keyboard, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { space } from '../../theme';
import { Icon } from '../Icon/Icon';

import { FieldRow } from './FieldRow';
import { SuggestedMark } from './SuggestedMark';

interface Props {
  label: string;
  chosen: string | undefined;
  placeholder?: string;
  suggested?: boolean;
  error?: string | null | false;
  hint?: string | null;
  onPress: () => void;
}

/** The face of a `SelectField`, for a field that opens a picker of its own. */
export function SelectRow({
  chosen,
  placeholder = 'Choose',
  suggested,
  onPress,
  ...row
}: Props): ReactElement {
  const tone = chosen ? 'accent' : 'secondary';
  return (
    <FieldRow
      {...row}
      titleIcon={suggested && <SuggestedMark />}
      value={chosen ?? placeholder}
      valueTone={tone}
      trailing={
        <Icon
          name="unfold-more-horizontal"
          size={18}
          tone={tone}
          style={styles.arrows}
        />
      }
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  arrows: { marginHorizontal: -space.xs },
});
