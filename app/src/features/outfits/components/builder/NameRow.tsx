import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { occasionLabel } from '@almirah/core/catalogue';
import { OCCASIONS, outfitSchema } from '@almirah/core/schemas';

import { Icon, Menu, Text, TextField, Touchable } from '../../../../components';
import { BAR_TEXT_SCALE, TOUCH } from '../../../../theme';

interface Props {
  name: string;
  placeholder: string;
  occasion: string | null;
  onName: (name: string) => void;
  onOccasion: (occasion: string | null) => void;
}

function labelOf(occasion: string | null): string {
  return occasion ? occasionLabel(occasion) : 'Any occasion';
}

export function NameRow({
  name,
  placeholder,
  occasion,
  onName,
  onOccasion,
}: Props): ReactElement {
  const choices = [...new Set([null, ...OCCASIONS, occasion])].map(it => ({
    label: labelOf(it),
    checked: it === occasion,
    onPress: () => onOccasion(it),
  }));
  return (
    <TextField
      bare
      label="Name"
      value={name}
      placeholder={placeholder}
      maxLength={outfitSchema.shape.name.maxLength ?? undefined}
      returnKeyType="done"
      onChangeText={onName}
      suffix={
        <Menu actions={choices}>
          {open => (
            <Touchable
              label={`Occasion: ${labelOf(occasion)}`}
              onPress={open}
              style={styles.occasion}
            >
              <Text
                tone="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={styles.label}
              >
                {occasion ? labelOf(occasion) : 'Occasion'}
              </Text>
              <Icon name="unfold-more-horizontal" size={20} tone="accent" />
            </Touchable>
          )}
        </Menu>
      }
    />
  );
}

const styles = StyleSheet.create({
  occasion: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  label: { maxWidth: 140 },
});
