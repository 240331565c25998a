import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { capitalise } from '@almirah/core/basics/text';
import { CATEGORY_COLOURS, type CategoryColour } from '@almirah/core/schemas';

import { Card, Choice, Icon, IconTile } from '../../../components';
import { HUES, radius, space, TOUCH } from '../../../theme';

import { CATEGORY_ICONS } from './categoryIcons';

interface ColourProps {
  colour: CategoryColour;
  onChange(colour: CategoryColour): unknown;
}

export function ColourPicker({ colour, onChange }: ColourProps): ReactElement {
  return (
    <Card label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {CATEGORY_COLOURS.map(each => (
          <Choice
            key={each}
            role="radio"
            label={capitalise(each)}
            selected={each === colour}
            onPress={() => onChange(each)}
            style={[styles.cell, styles.fifth]}
          >
            <View
              style={[
                styles.ring,
                each === colour && { borderColor: HUES[each] },
              ]}
            >
              <View style={[styles.dot, { backgroundColor: HUES[each] }]} />
            </View>
          </Choice>
        ))}
      </View>
    </Card>
  );
}

interface IconProps {
  icon: string;
  colour: CategoryColour;
  onChange(icon: string): unknown;
}

export function IconPicker({
  icon,
  colour,
  onChange,
}: IconProps): ReactElement {
  return (
    <Card label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {CATEGORY_ICONS.map(([each, label]) => (
          <Choice
            key={each}
            role="radio"
            label={label}
            selected={each === icon}
            onPress={() => onChange(each)}
            style={[styles.cell, styles.sixth]}
          >
            {each === icon ? (
              <IconTile solid icon={each} hue={colour} size={38} />
            ) : (
              <Icon name={each} size={24} tone="secondary" />
            )}
          </Choice>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: space.sm,
  },
  cell: {
    height: TOUCH + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fifth: { width: '20%' },
  sixth: { width: '16.66%' },
  ring: {
    padding: 3,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  dot: { width: 30, height: 30, borderRadius: radius.pill },
});
