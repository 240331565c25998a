import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { namedKindOf } from '@almirah/core/belongings/labelling';
import { COLOUR_LABELS } from '@almirah/core/catalogue';
import type { Item } from '@almirah/core/schemas';

import {
  Divider,
  Icon,
  IconButton,
  type IconName,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useRow } from '../../../hooks';
import { ColourDot } from '../../../shared/garments';
import { HUES, space, TOUCH } from '../../../theme';

import type { Fix } from './FixSheet';
import { NameInput } from './NameInput';

interface Props {
  item: Item;
  onPress: (label: Fix['label']) => void;
}

/** A garment's name, kind and colour. */
export function GarmentLabels({ item, onPress }: Props): ReactElement {
  const kind = namedKindOf(item)?.name;
  const tone = kind ? 'accent' : 'secondary';
  const colour = item.clothing?.colour;
  return (
    <>
      <NameInput item={item} />
      <Divider inset={10} />
      <Stack row>
        <Touchable
          label={`Kind, ${kind ?? 'not set'}`}
          onPress={() => onPress('kind')}
          style={styles.wide}
        >
          <Text variant="callout" tone={tone} style={styles.words}>
            {kind ?? 'What is it?'}
          </Text>
          <Icon name="unfold-more-horizontal" size={16} tone={tone} />
        </Touchable>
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
      </Stack>
    </>
  );
}

/** Any other thing is mostly named by its kind, so those two share a line. */
export function ThingLabels({ item, onPress }: Props): ReactElement {
  const category = useRow('categories', item.categoryId);
  const kind = namedKindOf(item, category)?.name;
  return (
    <>
      <Stack row style={styles.naming}>
        <Stack grow>
          <NameInput item={item} />
        </Stack>
        <IconButton
          variant="plain"
          icon="unfold-more-horizontal"
          label={`Kind, ${kind ?? 'not set'}`}
          onPress={() => onPress('kind')}
        />
      </Stack>
      <Divider inset={10} />
      {category && (
        <Stack row>
          <Touchable
            label={`Category, ${category.name}`}
            onPress={() => onPress('category')}
            style={[styles.wide, styles.category]}
          >
            <Icon
              name={category.icon as IconName}
              size={18}
              colour={HUES[category.colour]}
            />
            <Text variant="callout" tone="accent" style={styles.words}>
              {category.name}
            </Text>
          </Touchable>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  naming: { flexGrow: 1 },
  wide: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
  },
  category: { gap: space.sm },
  words: { flexShrink: 1 },
  square: { width: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
