import type { ReactElement } from 'react';

import { CONTROL_TEXT_SCALE, makeStyles, radius, space } from '../../theme';
import type { Action } from '../action';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export function ActionTile({
  icon,
  label,
  onPress,
  disabled,
  destructive,
  active,
}: Action & { active?: boolean }): ReactElement {
  const styles = useStyles();
  const resting = destructive ? 'destructive' : 'accent';
  const tone = active ? 'onAccent' : resting;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      selected={active}
      style={[styles.tile, active && styles.active]}
    >
      {icon && <Icon name={icon} size={23} tone={tone} />}
      <Text
        variant="footnote"
        weight="medium"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  active: { backgroundColor: colours.accent },
}));
