import { View } from 'react-native';
import type { ReactElement } from 'react';

import { capitalise } from '@almirah/core/basics/text';
import { TONE_SWATCHES } from '@almirah/core/catalogue';
import {
  FIGURE_BUILDS,
  FIGURE_TONES,
  type FigureBuild,
} from '@almirah/core/schemas';

import {
  Choice,
  Divider,
  IconButton,
  type IconName,
  SwitchRow,
} from '../../../components';
import { makeStyles, radius, space, TOUCH } from '../../../theme';
import type { Fitting } from '../hooks/useFitting';

const BUILD_ICONS: Record<FigureBuild, IconName> = {
  feminine: 'human-female',
  masculine: 'human-male',
};

export function FigureOptions({
  fitting: { figure, tuckable, setFigure },
  disabled,
}: {
  fitting: Fitting;
  disabled: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SwitchRow
        label="Tuck in"
        value={figure.tuck && tuckable}
        disabled={disabled || !tuckable}
        onChange={tuck => setFigure({ tuck })}
      />
      <Divider inset={space.lg} />
      <View style={styles.row}>
        <View role="group" aria-label="Build" style={styles.choices}>
          {FIGURE_BUILDS.map(build => (
            <IconButton
              key={build}
              icon={BUILD_ICONS[build]}
              label={`${capitalise(build)} figure`}
              selected={build === figure.build}
              disabled={disabled}
              onPress={() => setFigure({ build })}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Tone" style={styles.choices}>
          {FIGURE_TONES.map(tone => (
            <Choice
              key={tone}
              role="radio"
              label={capitalise(tone)}
              selected={tone === figure.tone}
              disabled={disabled}
              onPress={() => setFigure({ tone })}
              style={styles.target}
            >
              <View
                style={[styles.ring, tone === figure.tone && styles.chosen]}
              >
                <View
                  style={[styles.dot, { backgroundColor: TONE_SWATCHES[tone] }]}
                />
              </View>
            </Choice>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  choices: { flexDirection: 'row' },
  target: { width: TOUCH, height: TOUCH, padding: space.xs },
  ring: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colours.card,
  },
  chosen: { borderColor: colours.accent },
  dot: { flex: 1, borderRadius: radius.pill },
}));
