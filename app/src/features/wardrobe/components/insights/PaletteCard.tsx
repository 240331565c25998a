import { View } from 'react-native';
import type { ReactElement } from 'react';

import { COLOUR_LABELS, MULTI_SWATCH, SWATCHES } from '@almirah/core/catalogue';
import type { ColourCount } from '@almirah/core/wardrobe/closet';

import { Card, Text } from '../../../../components';
import { ColourDot } from '../../../../shared/garments';
import { makeStyles, radius, space, useLargeText } from '../../../../theme';

const MOST_NAMED = 6;

export function PaletteCard({
  palette,
}: {
  palette: ColourCount[];
}): ReactElement | null {
  const styles = useStyles();
  const width = useLargeText() ? '100%' : '50%';
  if (palette.length === 0) return null;
  return (
    <Card title="Colour palette" padded>
      <View
        accessible
        role="img"
        aria-label={palette
          .map(({ colour, count }) => `${COLOUR_LABELS[colour]} ${count}`)
          .join(', ')}
        style={styles.ribbon}
      >
        {palette.map(({ colour, count }) => (
          <View key={colour} style={{ flex: count }}>
            {(colour === 'multi' ? MULTI_SWATCH : [SWATCHES[colour]]).map(
              backgroundColor => (
                <View
                  key={backgroundColor}
                  style={[styles.fill, { backgroundColor }]}
                />
              ),
            )}
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {palette.slice(0, MOST_NAMED).map(({ colour, count }) => (
          <View key={colour} accessible style={[styles.entry, { width }]}>
            <ColourDot colour={colour} side={14} />
            <Text variant="callout" style={styles.fill}>
              {COLOUR_LABELS[colour]}
            </Text>
            <Text variant="callout" tone="secondary">
              {count}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  ribbon: {
    height: 56,
    flexDirection: 'row',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.separator,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.sm,
    marginHorizontal: -space.md,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: 6,
    paddingHorizontal: space.md,
  },
}));
