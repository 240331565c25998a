import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { listWords } from '@almirah/core/basics/text';
import { TRY_ON_BACKDROP } from '@almirah/core/wardrobe/fitting';

import { Spinner, Touchable, useCanvasSize } from '../../../components';
import { Collage } from '../../../shared/looks';
import { OVER_FIRST_ROW } from '../../../shared/made-pictures';
import { StoredPicture } from '../../../shared/pictures';
import { makeStyles } from '../../../theme';
import type { Fitting } from '../hooks/useFitting';

interface Props {
  fitting: Fitting;
  laidFlat: boolean;
  pictureKey: string | null | undefined;
  /** Controls that float over the look. */
  children: ReactNode;
}

export function Mirror({
  fitting,
  laidFlat,
  pictureKey,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { side, onLayout } = useCanvasSize();
  const names = listWords(
    fitting.pieces.map(piece => piece.name),
    'and',
  );
  return (
    <View style={styles.mirror}>
      {!laidFlat && (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
          {pictureKey ? (
            <Touchable
              label={`Try-on of ${names}`}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  keys: [pictureKey],
                  index: 0,
                })
              }
              style={styles.fill}
            >
              <StoredPicture
                pictureKey={pictureKey}
                size="full"
                fit="contain"
              />
            </Touchable>
          ) : (
            <Spinner />
          )}
        </View>
      )}
      {children}
      {laidFlat && (
        <View
          accessible
          role="img"
          aria-label={`${names}, laid flat`}
          onLayout={onLayout}
          style={styles.fill}
        >
          <View style={[StyleSheet.absoluteFill, styles.table]}>
            <Collage
              itemIds={fitting.itemIds}
              layout={fitting.layout}
              width={side}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mirror: {
    ...OVER_FIRST_ROW,
    flexGrow: 1,
    minHeight: 264,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  backdrop: { backgroundColor: TRY_ON_BACKDROP },
  fill: { flex: 1 },
  table: { alignItems: 'center', justifyContent: 'center' },
}));
