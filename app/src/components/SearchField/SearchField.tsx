import { TextInput, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  CONTROL_TEXT_SCALE,
  makeStyles,
  radius,
  space,
  TOUCH,
  useTheme,
} from '../../theme';
import type { Action } from '../action';
import { IconButton } from '../Button/IconButton';
import { inputText } from '../Field/inputText';
import { Icon } from '../Icon/Icon';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  /** An icon at the field's end, such as the scanner. */
  action?: Action;
}

export function SearchField({
  placeholder = 'Search',
  action,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.field}>
      <View style={styles.ground} />
      <Icon name="magnify" tone="onFill" />
      <TextInput
        {...input}
        role="searchbox"
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colours.onFill}
        selectionColor={colours.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="quiet"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )}
      {action?.icon && (
        <IconButton
          icon={action.icon}
          variant="plain"
          label={action.label}
          onPress={action.onPress}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  ground: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.md,
    backgroundColor: colours.fill,
  },
  input: {
    ...inputText,
    flex: 1,
    minHeight: TOUCH,
    marginLeft: space.xs,
    color: colours.text,
    position: 'relative',
  },
}));
