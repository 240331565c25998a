import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text/Text';

import { RowFrame } from './RowFrame';

export const NoteRow = memo(function NoteRow({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <RowFrame>
      <View style={styles.note}>
        <Text variant="footnote" tone="secondary">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  note: { flex: 1, gap: 2, paddingVertical: 10 },
});
