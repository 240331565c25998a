import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { Dialog as PaperDialog } from 'react-native-paper';

import {
  makeStyles,
  MATERIAL,
  radius,
  shadow,
  space,
  useLargeText,
} from '../../theme';
import type { Action } from '../action';
import { Appear } from '../Appear/Appear';
import { Backdrop } from '../Backdrop/Backdrop';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export interface Question<T extends string = string> {
  title: string;
  message?: string;
  choices: readonly { value: T; label: string; destructive?: boolean }[];
  cancel?: string;
}

export interface DialogProps extends Question {
  onAnswer: (value: string | null) => void;
}

/** Two answers sit side by side while neither is longer than this. */
const SHORT_LABEL = 13;

export function Dialog({
  title,
  message,
  choices,
  cancel = 'Cancel',
  onAnswer,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  const dismiss: Action = { label: cancel, onPress: () => onAnswer(null) };
  const answers = choices.map(({ value, ...choice }): Action => ({
    ...choice,
    onPress: () => onAnswer(value),
  }));

  if (MATERIAL) {
    return (
      <PaperDialog visible onDismiss={dismiss.onPress}>
        <PaperDialog.Title>{title}</PaperDialog.Title>
        {message ? (
          <PaperDialog.Content>
            <Text variant="callout">{message}</Text>
          </PaperDialog.Content>
        ) : null}
        <PaperDialog.Actions style={styles.materialActions}>
          {[dismiss, ...answers].map(answer => (
            <Button key={answer.label} {...answer} variant="plain" />
          ))}
        </PaperDialog.Actions>
      </PaperDialog>
    );
  }

  const paired =
    !largeText &&
    answers.length === 1 &&
    [dismiss, ...answers].every(({ label }) => label.length <= SHORT_LABEL);
  const buttons = paired ? [dismiss, ...answers] : [...answers, dismiss];
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss.onPress}
      style={styles.centre}
    >
      <Backdrop onDismiss={dismiss.onPress} />
      <Appear rise={space.sm} style={styles.box}>
        <ScrollView bounces={false}>
          <View style={styles.words}>
            <Text heading variant="headline" align="center">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" tone="onFill" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          <View style={paired && styles.pair}>
            {buttons.map(button => (
              <Touchable
                key={button.label}
                feedback="highlight"
                onPress={button.onPress}
                style={[styles.button, paired && styles.half]}
              >
                <Text
                  align="center"
                  weight={button === dismiss ? 'regular' : 'semibold'}
                  tone={button.destructive ? 'destructive' : 'accent'}
                >
                  {button.label}
                </Text>
              </Touchable>
            ))}
          </View>
        </ScrollView>
      </Appear>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  materialActions: { flexWrap: 'wrap' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 288,
    maxHeight: '80%',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colours.raised,
    boxShadow: shadow.high,
  },
  words: { padding: 20, gap: 6 },
  pair: { flexDirection: 'row', marginLeft: -StyleSheet.hairlineWidth },
  button: {
    minHeight: 48,
    padding: space.sm,
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
  },
  half: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
}));
