import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { TRY_ON_BACKDROP } from '@almirah/core/fitting';
import { listWords } from '@almirah/core/text';

import { Touchable } from '../../../components';
import { makeStyles, space } from '../../../theme';
import { Collage } from '../../outfits/components/Collage';
import { useCanvasSize } from '../../outfits/hooks/useCanvasSize';
import { StoredPicture } from '../../pictures';
import type { Fitting } from '../hooks/useFitting';

import { RAIL } from './PieceRail';

interface Props {
  fitting: Fitting;
  /** Without a picture, the pieces are shown laid flat. */
  pictureKey: string | null | undefined;
  /** Controls that float over it. */
  children: ReactNode;
}

export function Mirror({ fitting, pictureKey, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, side, onLayout } = useCanvasSize();
  const names = listWords(
    fitting.pieces.map(piece => piece.name),
    'and',
  );
  return (
    <View style={styles.mirror} onLayout={onLayout}>
      {pictureKey ? (
        <Touchable
          label={`Try-on of ${names}`}
          onPress={() =>
            navigation.navigate('PhotoViewer', { keys: [pictureKey], index: 0 })
          }
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        >
          <StoredPicture pictureKey={pictureKey} size="full" fit="contain" />
        </Touchable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`${names}, laid flat`}
          style={[StyleSheet.absoluteFill, styles.table]}
        >
          <Collage
            itemIds={fitting.itemIds}
            layout={fitting.layout}
            width={Math.min(side, width - RAIL.width - space.xs)}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mirror: {
    flexGrow: 1,
    minHeight: RAIL.height,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  backdrop: { backgroundColor: TRY_ON_BACKDROP },
  table: {
    paddingLeft: RAIL.width,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
