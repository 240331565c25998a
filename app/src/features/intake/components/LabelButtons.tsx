import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { namedKindOf } from '@almirah/core/belongings/labelling';
import { COLOUR_LABELS } from '@almirah/core/catalogue';
import type { Item } from '@almirah/core/schemas';

import {
  Badge,
  Divider,
  Icon,
  type IconName,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useRow } from '../../../hooks';
import { ColourDot } from '../../../shared/garments';
import { space, TOUCH } from '../../../theme';

import type { Fix } from './FixSheet';

interface Props {
  item: Item;
  onPress: (label: Fix['label']) => void;
}

/** Lies over the foot of the item's picture. */
export function CategoryBadge({ item, onPress }: Props): ReactElement | null {
  const category = useRow('categories', item.categoryId);
  if (!category) return null;
  return (
    <Touchable
      label={`Category, ${category.name}`}
      onPress={() => onPress('category')}
      style={styles.badge}
    >
      <Badge
        tone="overlay"
        icon={category.icon as IconName}
        label={category.name}
      />
    </Touchable>
  );
}

/** What an item is and, for a garment, its colour. */
export function LabelButtons({ item, onPress }: Props): ReactElement {
  const { clothing } = item;
  const shown = namedKindOf(item, useRow('categories', item.categoryId))?.name;
  const colour = clothing?.colour;
  return (
    <>
      <Divider inset={10} />
      <Stack row>
        <Touchable
          label={`Kind, ${shown ?? 'not set'}`}
          onPress={() => onPress('kind')}
          style={styles.wide}
        >
          <Text
            variant="callout"
            tone={shown ? 'accent' : 'secondary'}
            style={styles.words}
          >
            {shown ?? 'What is it?'}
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
  badge: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'flex-end',
    padding: space.xs,
  },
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
