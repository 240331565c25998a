import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDay } from '@almirah/core/basics/dates';
import { listWords } from '@almirah/core/basics/text';
import { OCCASION_LABELS } from '@almirah/core/catalogue';
import type { TripLook } from '@almirah/core/schemas';
import { dayOfLook, type Trip } from '@almirah/core/wardrobe/trips';

import { Stack, Text, Touchable } from '../../../components';
import { Collage, usePieces } from '../../../shared/looks';
import { makeStyles, radius, space } from '../../../theme';

interface Props {
  trip: Trip;
  look: TripLook;
  note: string | undefined;
  width: number;
}

export function LookCard({ trip, look, note, width }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const names = listWords(usePieces(look.itemIds).map(piece => piece.name));
  const day = formatDay(dayOfLook(trip, look), 'weekdayDate');
  const occasion = OCCASION_LABELS[look.occasion];
  return (
    <Touchable
      label={[day, occasion, names, note].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('TripLook', { id: trip.id, lookId: look.id })
      }
      style={[styles.card, { width }]}
    >
      <View style={styles.canvas}>
        <Collage itemIds={look.itemIds} width={width - 2 * space.xs} />
      </View>
      <View style={styles.words}>
        <Stack row wrap justify="space-between">
          <Text variant="footnote" weight="semibold">
            {day}
          </Text>
          <Text variant="footnote" tone="secondary">
            {occasion}
          </Text>
        </Stack>
        {note && (
          <Text variant="footnote" tone="warning">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  card: {
    padding: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  canvas: {
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  words: { gap: 2, padding: 6, paddingBottom: space.xs },
}));
