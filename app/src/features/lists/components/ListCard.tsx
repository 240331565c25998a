import { View } from 'react-native';
import type { ReactElement } from 'react';

import { formatCount, plural } from '@almirah/core/basics/text';
import {
  type Contents,
  particularsOf,
  totalsOf,
} from '@almirah/core/belongings/lists';

import { Card, Icon, Stack, Text, Touchable } from '../../../components';
import { useServices } from '../../../services';
import { ItemPicture } from '../../../shared/pictures';
import { BAR_TEXT_SCALE, makeStyles, radius } from '../../../theme';

import { ListTitle, PackingProgress } from './ListParts';

interface Props {
  contents: Contents;
  onPress: () => void;
}

const PLACES = 5;

/** An open list, with a glimpse of what is on it. */
export function ListCard({ contents, onPress }: Props): ReactElement {
  const { list, lines } = contents;
  const { locale } = useServices().device;
  const details = [
    plural(lines.length, 'item'),
    ...totalsOf(lines, 'valueMinor', locale, 'whole'),
    ...particularsOf(list).slice(0, 1),
  ].join(' · ');

  return (
    <Touchable label={`${list.title}, ${details}`} onPress={onPress}>
      <Card padded>
        <Stack gap="md">
          <ListTitle
            list={list}
            details={[details]}
            trailing={<Icon name="chevron-right" tone="faint" />}
          />
          {lines.length > 0 && <Glimpse contents={contents} />}
          <PackingProgress contents={contents} />
        </Stack>
      </Card>
    </Touchable>
  );
}

function Glimpse({
  contents: { lines },
}: Pick<Props, 'contents'>): ReactElement {
  const styles = useStyles();
  const pictured = lines.length > PLACES ? PLACES - 1 : PLACES;
  return (
    <Stack row gap="sm">
      {Array.from({ length: pictured }, (_, at) => {
        const item = lines[at]?.item;
        return (
          <View key={at} style={styles.place}>
            {item && <ItemPicture item={item} size="thumb" />}
          </View>
        );
      })}
      {lines.length > pictured && (
        <View style={[styles.place, styles.rest]}>
          <Text
            variant="footnote"
            weight="semibold"
            tone="onFill"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            +{formatCount(lines.length - pictured)}
          </Text>
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  place: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  rest: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.canvas,
  },
}));
