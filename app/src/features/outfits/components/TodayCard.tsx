import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listWords } from '@almirah/core/basics/text';
import { OCCASION_LABELS, WEATHER_LABELS } from '@almirah/core/catalogue';
import { isOwned } from '@almirah/core/schemas';

import {
  Button,
  Card,
  PictureTile,
  Stack,
  Text,
  useColumnWidth,
} from '../../../components';
import { useRows } from '../../../hooks';
import {
  Collage,
  type DayConditions,
  MissingNote,
  useGarments,
  usePieces,
  useWearAction,
} from '../../../shared/looks';
import { space } from '../../../theme';
import { type LookCard, useTodayDeck } from '../hooks/useTodayDeck';

/** A stray kettle does not make a closet a household. */
const NEARLY_ALL = 0.8;

/** Today's look, for a home that holds little but clothes. */
export function TodayCard(): ReactElement | null {
  const owned = useRows('items').filter(isOwned).length;
  const clothes = useGarments().filter(isOwned).length;
  return clothes > NEARLY_ALL * owned ? <LeadingLook /> : null;
}

function LeadingLook(): ReactElement | null {
  const { cards, index, conditions } = useTodayDeck();
  const card =
    cards.find(({ entry }) => entry?.state === 'worn') ?? cards[index];
  return card ? <Look card={card} conditions={conditions} /> : null;
}

function Look({
  card: { itemIds, entry, reason, missing },
  conditions: { weather, rain, occasion },
}: {
  card: LookCard;
  conditions: DayConditions;
}): ReactElement {
  const navigation = useNavigation();
  const width = useColumnWidth(2, space.sm);
  const names = listWords(usePieces(itemIds).map(piece => piece.name));
  const { worn, ...wear } = useWearAction({
    itemIds,
    outfitId: entry?.outfitId ?? undefined,
  });
  const open = (): void => navigation.navigate('Wardrobe', { view: 'today' });
  const day = `${WEATHER_LABELS[weather]}${rain ? ', rain' : ''} · ${OCCASION_LABELS[occasion]}`;

  return (
    <Card title="Today’s look" action={{ label: 'More looks', onPress: open }}>
      <Stack row align="center">
        <PictureTile label={names} width={width} onPress={open}>
          <Collage itemIds={itemIds} width={width - space.sm} />
        </PictureTile>
        <Stack gap="sm" style={styles.words}>
          <Text variant="footnote" tone="secondary">
            {entry ? 'In your calendar' : day}
          </Text>
          <Text variant="callout" weight="medium">
            {reason ?? names}
          </Text>
          {missing && !worn && <MissingNote text={missing} />}
          <Button {...wear} size="small" variant={worn ? 'tinted' : 'filled'} />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, padding: space.sm, paddingRight: space.md },
});
