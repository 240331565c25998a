import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { capitalise } from '@almirah/core/basics/text';
import { COLOUR_LABELS, TYPE_LABELS } from '@almirah/core/catalogue';
import type { Item } from '@almirah/core/schemas';

import { Divider, Icon, Stack, Text, Touchable } from '../../../components';
import { useRow } from '../../../hooks';
import { ColourDot } from '../../../shared/garments';
import { TOUCH } from '../../../theme';

import type { Fix } from './FixSheet';

interface Props {
  item: Item;
  onPress: (label: Fix['label']) => void;
}

/** A garment's type and colour, or another item's category. */
export function LabelButtons({
  item: { clothing, categoryId },
  onPress,
}: Props): ReactElement {
  const category = useRow('categories', categoryId);
  const label = clothing ? 'type' : 'category';
  const shown = clothing
    ? clothing.type && TYPE_LABELS[clothing.type]
    : category?.name;
  const colour = clothing?.colour;
  return (
    <>
      <Divider inset={10} />
      <Stack row>
        <Touchable
          label={`${capitalise(label)}, ${shown ?? 'not set'}`}
          onPress={() => onPress(label)}
          style={styles.wide}
        >
          <Text
            variant="callout"
            tone={shown ? 'accent' : 'secondary'}
            style={styles.words}
          >
            {shown ?? capitalise(label)}
          </Text>
          <Icon
            name="unfold-more-horizontal"
            size={16}
            tone={shown ? 'accent' : 'secondary'}
          />
        </Touchable>
        {clothing && (
          <Touchable
            label={`Colour, ${colour ? COLOUR_LABELS[colour] : 'not set'}`}
            onPress={() => onPress('colour')}
            style={styles.square}
          >
            {colour ? (
              <ColourDot colour={colour} side={24} />
            ) : (
              <Icon name="palette-outline" tone="secondary" />
            )}
          </Touchable>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  wide: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
  },
  words: { flexShrink: 1 },
  square: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
