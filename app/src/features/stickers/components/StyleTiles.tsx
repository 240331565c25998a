import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { STICKER_STYLES } from '@almirah/core/schemas';

import { Heading, Icon, PictureTile } from '../../../components';
import { space, useTheme } from '../../../theme';
import type { StickerDraft } from '../hooks/useStickerDraft';
import { STYLE_LABELS } from '../labels';

import { StickerPicture } from './StickerTile';

export function StyleTiles({ draft }: { draft: StickerDraft }): ReactElement {
  const { colours } = useTheme();
  return (
    <View>
      <Heading title="Style" />
      <View role="radiogroup" aria-label="Style" style={styles.tiles}>
        {STICKER_STYLES.map(style => {
          const { latest } = draft.previews[style];
          return (
            <PictureTile
              key={style}
              role="radio"
              label={STYLE_LABELS[style]}
              caption={STYLE_LABELS[style]}
              aspect={1.08}
              background={colours.accentSoft}
              selected={style === draft.style}
              onPress={() => draft.chooseStyle(style)}
            >
              {latest ? (
                <StickerPicture pictureKey={latest.key} size="full" />
              ) : (
                <Icon name="sticker-outline" size={32} tone="faint" />
              )}
            </PictureTile>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
});
