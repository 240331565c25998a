import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { Outfit } from '@almirah/core/schemas';

import {
  SegmentedControl,
  Touchable,
  useColumnWidth,
} from '../../../../components';
import { Collage, useFramedPieces } from '../../../../shared/looks';
import { StoredPicture } from '../../../../shared/pictures';
import { makeStyles, radius } from '../../../../theme';
import { AwayMark } from '../PieceMarks';

const VIEWS = [
  { value: 'flat', label: 'Flat lay' },
  { value: 'worn', label: 'Try-on' },
] as const;

const LARGEST_SIDE = 440;

/** The flat lay, and the saved try-on when there is one. */
export function OutfitPicture({ outfit }: { outfit: Outfit }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const side = Math.min(LARGEST_SIDE, useColumnWidth(1));
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('flat');
  const { itemIds, layout, tryOnKey } = outfit;
  const collage = { itemIds, layout, width: side };
  const framed = useFramedPieces(collage);
  return (
    <>
      {tryOnKey && (
        <SegmentedControl
          label="Picture"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      )}
      <View style={styles.canvas}>
        {tryOnKey && view === 'worn' ? (
          <Touchable
            label="Saved try-on. View larger"
            onPress={() =>
              navigation.navigate('PhotoViewer', { keys: [tryOnKey], index: 0 })
            }
            style={[styles.tryOn, { width: side }]}
          >
            <StoredPicture pictureKey={tryOnKey} size="full" fit="contain" />
          </Touchable>
        ) : (
          <View>
            <Collage {...collage} />
            {framed.map(it => (
              <AwayMark key={it.piece.id} {...it} />
            ))}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  canvas: {
    alignItems: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  tryOn: { aspectRatio: 2 / 3 },
}));
