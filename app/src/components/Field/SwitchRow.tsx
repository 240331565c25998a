import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { useServices } from '../../services';
import { type Hue, makeStyles, MATERIAL, radius, shadow } from '../../theme';
import { glide } from '../glide';
import type { IconName } from '../Icon/Icon';
import { Row } from '../Row/Row';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is an easy target. */
export function SwitchRow({
  label,
  value,
  onChange,
  ...row
}: Props): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Row
      {...row}
      role="switch"
      title={label}
      label={label}
      accessibilityHint={row.subtitle}
      selected={value}
      chevron={false}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      trailing={
        <View aria-hidden style={styles.passive}>
          {MATERIAL ? <PaperSwitch value={value} /> : <Toggle on={value} />}
        </View>
      }
    />
  );
}

function Toggle({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  const place = on ? 20 : 0;
  const [translateX] = useState(() => new Animated.Value(place));
  useEffect(() => glide(translateX, place, 150), [translateX, place]);
  const slide = { transform: [{ translateX }] };
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  passive: { pointerEvents: 'none' },
  track: {
    width: 51,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colours.separator,
  },
  on: { backgroundColor: colours.accent },
  knob: {
    width: 27,
    height: 27,
    borderRadius: radius.pill,
    backgroundColor: colours.onHue,
    boxShadow: shadow.low,
  },
}));
