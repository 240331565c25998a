import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { capitalise, plural } from '@almirah/core/basics/text';
import type { CalendarEntry } from '@almirah/core/schemas';
import { suggestName } from '@almirah/core/wardrobe/stylist';

import { type Action, MoreMenu, Row, Stack, Text } from '../../../components';
import { useRow } from '../../../hooks';
import { usePieces } from '../../../shared/looks';
import { ItemPicture } from '../../../shared/pictures';
import { useLargeText } from '../../../theme';
import { useLookWarning } from '../hooks/useLookWarning';

/** From this width there is room for a third picture beside the name. */
const ROOMY = 375;

export function LookRow({
  entry,
  actions,
}: {
  entry: CalendarEntry;
  actions: Action[];
}): ReactElement {
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const fitting = width / fontScale >= ROOMY ? 3 : 2;
  const pictured = useLargeText() ? 1 : fitting;

  const outfit = useRow('outfits', entry.outfitId);
  const { itemIds } = entry;
  const pieces = usePieces(itemIds);
  const name =
    outfit?.name ??
    (pieces.length === 1 ? pieces[0]!.name : suggestName(pieces));
  const facts = `${capitalise(entry.state)} · ${plural(pieces.length, 'piece')}`;
  const warning = useLookWarning(entry);

  return (
    <Row
      title={name}
      subtitle={
        warning ? (
          <Text tone="warning" weight="semibold">
            {warning}
          </Text>
        ) : (
          facts
        )
      }
      chevron={false}
      onPress={() =>
        outfit
          ? navigate('OutfitDetail', { id: outfit.id })
          : navigate('OutfitBuilder', { itemIds })
      }
      leading={
        <Stack row gap="xs">
          {pieces.slice(0, pictured).map(piece => (
            <ItemPicture key={piece.id} item={piece} side={48} />
          ))}
        </Stack>
      }
      accessory={
        <MoreMenu
          variant="plain"
          label={`More for ${name}`}
          actions={actions}
        />
      }
    />
  );
}
