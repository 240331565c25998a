import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import {
  makeStyles,
  MATERIAL,
  space,
  TOUCH,
  useLargeText,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { RowFrame } from '../Row/RowFrame';
import { Text } from '../Text/Text';

import { inputText } from './inputText';
import { SuggestedMark } from './SuggestedMark';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null | false;
  hint?: string | null;
  /** Puts the label above the text. */
  stacked?: boolean;
  /** The label is spoken but not shown. */
  bare?: boolean;
  icon?: IconName;
  suffix?: ReactNode;
  suggested?: boolean;
}

/** iOS lifts a field above the keyboard only if it grows instead of scrolling. */
const GROWING = Platform.select<TextInputProps>({
  ios: { scrollEnabled: false, numberOfLines: undefined },
});

export function TextField({
  label,
  error,
  hint,
  multiline,
  stacked = multiline,
  bare,
  icon,
  suffix,
  suggested,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);
  const largeText = useLargeText();
  const inline = !largeText && !stacked && !bare;
  const active = focused ? 'accent' : undefined;
  const tone = error ? 'destructive' : active;

  return (
    <RowFrame error={error} hint={hint}>
      {icon && <Icon name={icon} tone={tone ?? 'secondary'} />}
      <View style={[styles.field, inline && styles.inline]}>
        {!bare && (
          <View
            style={[
              styles.label,
              inline ? styles.inlineLabel : styles.stackedLabel,
            ]}
          >
            <Text
              aria-hidden
              variant={inline ? 'body' : 'footnote'}
              tone={tone ?? (inline ? 'text' : 'secondary')}
              style={styles.labelText}
            >
              {label}
            </Text>
            {suggested && <SuggestedMark />}
          </View>
        )}
        <TextInput
          ref={box}
          aria-label={label}
          placeholderTextColor={colours.secondary}
          selectionColor={colours.accent}
          multiline={multiline}
          {...input}
          {...(multiline && GROWING)}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            inline && styles.inlineInput,
            largeText && styles.largeInput,
            multiline && styles.multiline,
            style,
          ]}
        />
        {MATERIAL && inline && !focused && (
          // On Android a drag that starts on a right-aligned input scrolls nothing.
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => box.current?.focus()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {bare && suggested && <SuggestedMark />}
      {typeof suffix === 'string' ? (
        <Text tone="secondary">{suffix}</Text>
      ) : (
        suffix
      )}
    </RowFrame>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  field: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  labelText: { flexShrink: 1 },
  inlineLabel: { maxWidth: '62%', paddingVertical: space.sm },
  stackedLabel: { marginTop: 10, marginBottom: -space.sm },
  input: { ...inputText, minHeight: TOUCH, color: colours.text },
  inlineInput: { flex: 1, minWidth: TOUCH, textAlign: 'right' },
  largeInput: { paddingVertical: space.sm },
  multiline: {
    minHeight: 84,
    paddingTop: 11,
    paddingBottom: 11,
    textAlignVertical: 'top',
  },
}));
