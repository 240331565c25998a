import { memo, type ReactElement, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLOUR_LABELS } from '@almirah/core/catalogue';
import type { Colour, Garment } from '@almirah/core/schemas';
import { paletteOf } from '@almirah/core/wardrobe/closet';

import { Choice, OutOfSight } from '../../../components';
import { ColourDot } from '../../../shared/garments';
import { makeStyles, radius, TOUCH, useTheme } from '../../../theme';

interface Props {
  closet: readonly Garment[];
  value?: Colour;
  onChange: (change: { colour?: Colour }) => void;
}

const FADE = 32;

/** The colours that the closet holds, commonest first, and always the chosen one. */
export const ColourChoices = memo(function ColourChoices({
  closet,
  value,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const palette = useMemo(
    () => paletteOf(closet).map(({ colour }) => colour),
    [closet],
  );
  const offered =
    value && !palette.includes(value) ? [value, ...palette] : palette;
  return (
    <>
      <ScrollView
        horizontal
        role="group"
        aria-label="Colours"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.colours}
        contentContainerStyle={styles.dots}
      >
        {offered.map((colour, index) => {
          const selected = colour === value;
          return (
            <OutOfSight key={colour} inSight={(index + 2) * TOUCH < width}>
              <Choice
                label={COLOUR_LABELS[colour]}
                selected={selected}
                onPress={() =>
                  onChange({ colour: selected ? undefined : colour })
                }
                style={styles.target}
              >
                <View style={[styles.ring, selected && styles.selected]}>
                  <ColourDot colour={colour} side={28} />
                </View>
              </Choice>
            </OutOfSight>
          );
        })}
      </ScrollView>
      <Fade />
    </>
  );
});

/** Dissolves the end of the colours, to show that they scroll on. */
function Fade(): ReactElement {
  const styles = useStyles();
  const { page } = useTheme().colours;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width={FADE} height={TOUCH}>
        <Defs>
          <LinearGradient id="closet-fade">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={1} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE} height={TOUCH} fill="url(#closet-fade)" />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  colours: { flex: 1 },
  dots: { paddingLeft: 10, paddingRight: FADE },
  fade: { marginLeft: -FADE, pointerEvents: 'none' },
  target: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent },
}));
