import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { listWords } from '@almirah/core/basics/text';
import { OCCASION_LABELS, WEATHER_LABELS } from '@almirah/core/catalogue';
import type { Figure, Garment, TryOnRequest } from '@almirah/core/schemas';
import {
  nudgeOf,
  TRY_ON_BACKDROP,
  tryOnPiece,
  tuckOf,
} from '@almirah/core/wardrobe/fitting';
import type { Weighing } from '@almirah/core/wardrobe/shopping';

import { Card, PictureTile, Stack, useColumnWidth } from '../../../components';
import { useUser } from '../../../hooks';
import { Collage, usePieces } from '../../../shared/looks';
import { MakingNotice, useMadePicture } from '../../../shared/made-pictures';
import { StoredPicture } from '../../../shared/pictures';
import { makeStyles, radius, space } from '../../../theme';

interface Props {
  piece: Garment;
  /** One at least. */
  looks: Weighing['bestLooks'];
}

/** The small looks' share of the card's width. Three of them make its height. */
const TILE_SHARE = 0.34;

function tryOnOf(garments: Garment[], figure: Figure | null): TryOnRequest {
  const pieces = garments.map(it => ({ ...tryOnPiece(it)!, ...nudgeOf(it) }));
  return { ...figure, pieces, tuck: tuckOf(pieces)?.usually };
}

/** The best looks laid flat, beside the chosen one on the owner's figure. */
export function BestLooks({ piece, looks }: Props): ReactElement {
  const styles = useStyles();
  const width = useColumnWidth(1);
  const tile = Math.floor(width * TILE_SHARE);
  const [index, setIndex] = useState(0);
  const look = looks[index] ?? looks[0]!;
  const owned = usePieces(look.itemIds);
  const tryOn = useMadePicture(tryOnOf([piece, ...owned], useUser().figure));
  const others = listWords(owned.map(({ name }) => name));

  return (
    <>
      <Card
        title={looks.length > 1 ? 'Best looks' : 'Its one look'}
        detail={`${WEATHER_LABELS[look.weather]} · ${OCCASION_LABELS[look.occasion]}`}
        footer={`With ${others}.`}
      >
        <Stack row style={{ height: 3 * tile, marginTop: 1 }}>
          <View style={[styles.mirror, tryOn.current && styles.worn]}>
            {tryOn.current ? (
              <StoredPicture
                label={`Try-on with ${others}`}
                pictureKey={tryOn.current.key}
                size="full"
                fit="contain"
              />
            ) : (
              <Collage
                itemIds={look.itemIds}
                unowned={piece}
                width={width - tile - space.sm}
              />
            )}
          </View>
          {looks.length > 1 && (
            <View role="radiogroup" aria-label="Look to try on">
              {looks.map((each, at) => (
                <PictureTile
                  key={at}
                  role="radio"
                  label={`Look ${at + 1}`}
                  selected={each === look}
                  width={tile}
                  onPress={() => setIndex(at)}
                >
                  <Collage
                    itemIds={each.itemIds}
                    unowned={piece}
                    width={tile - space.sm}
                  />
                </PictureTile>
              ))}
            </View>
          )}
        </Stack>
      </Card>
      <MakingNotice picture={tryOn} purpose="see it worn" />
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  mirror: {
    flex: 1,
    margin: space.xs,
    justifyContent: 'center',
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colours.canvas,
  },
  worn: { backgroundColor: TRY_ON_BACKDROP },
}));
