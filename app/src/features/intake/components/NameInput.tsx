import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { TextInput } from 'react-native';

import { isUnnamed } from '@almirah/core/closet';
import { update } from '@almirah/core/records';
import { type Item, itemSchema } from '@almirah/core/schemas';

import { inputText } from '../../../components';
import { useSave } from '../../../hooks';
import {
  makeStyles,
  TOUCH,
  typography,
  useTheme,
  weights,
} from '../../../theme';

/** An item's name, saved when the owner leaves the field. */
export function NameInput({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const save = useSave();
  // While the owner types, a name that arrives from the server stays out of the way.
  const [typed, setTyped] = useState<string | null>(null);

  const commit = (): void => {
    const name = typed?.trim();
    if (name && name !== item.name)
      void save([update('items', item.id, { name })]);
    setTyped(null);
  };
  // Closing the screen or scrolling away removes the field without a blur.
  const onRemoved = useEffectEvent(commit);
  useEffect(() => () => onRemoved(), []);

  return (
    <TextInput
      aria-label="Name"
      placeholder="Add a name"
      placeholderTextColor={colours.secondary}
      selectionColor={colours.accent}
      enterKeyHint="done"
      maxLength={itemSchema.shape.name.maxLength ?? undefined}
      value={typed ?? (isUnnamed(item) ? '' : item.name)}
      onChangeText={setTyped}
      onBlur={commit}
      style={styles.input}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  input: {
    ...inputText,
    minHeight: TOUCH,
    marginHorizontal: 10,
    fontSize: typography.callout.fontSize,
    fontWeight: weights.medium,
    color: colours.text,
  },
}));
