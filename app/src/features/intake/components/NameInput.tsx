import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { isUnnamed } from '@almirah/core/belongings/labelling';
import { type Item, itemSchema } from '@almirah/core/schemas';

import { inputText } from '../../../components';
import {
  makeStyles,
  TOUCH,
  typography,
  useTheme,
  weights,
} from '../../../theme';
import { useIntake } from '../hooks/useIntake';

/** An item's name, saved when the owner leaves the field. */
export function NameInput({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const intake = useIntake();
  // While the owner types, a name that arrives from the server stays out of the way.
  const [typed, setTyped] = useState<string | null>(null);

  const commit = (): void => {
    const name = typed?.trim();
    if (name && name !== item.name) void intake.correct([item], { name });
    setTyped(null);
  };
  // Closing the screen or scrolling away removes the field without a blur.
  const onRemoved = useEffectEvent(commit);
  useEffect(() => () => onRemoved(), []);

  const shown = typed ?? (isUnnamed(item) ? '' : item.name);
  return (
    <View style={styles.field}>
      {/* An unseen copy makes the field as tall as the name's lines. */}
      <Text aria-hidden style={[styles.input, styles.unseen]}>
        {shown || ' '}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        blurOnSubmit
        aria-label="Name"
        placeholder="Add a name"
        placeholderTextColor={colours.secondary}
        selectionColor={colours.accent}
        enterKeyHint="done"
        maxLength={itemSchema.shape.name.maxLength ?? undefined}
        value={shown}
        onChangeText={text => setTyped(text.replace(/\n/g, ' '))}
        onBlur={commit}
        style={[styles.input, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  field: { flexGrow: 1, marginHorizontal: 10 },
  unseen: { opacity: 0 },
  input: {
    ...inputText,
    minHeight: TOUCH,
    paddingVertical: (TOUCH - typography.callout.lineHeight) / 2,
    textAlignVertical: 'top',
    lineHeight: typography.callout.lineHeight,
    fontSize: typography.callout.fontSize,
    fontWeight: weights.medium,
    color: colours.text,
  },
}));
