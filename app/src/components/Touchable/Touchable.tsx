import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { makeStyles } from '../../theme';

import { singleTap } from './singleTap';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label?: string;
  onPress?: () => unknown;
  /** Is meant to be tapped quickly again and again, like a stepper. */
  repeats?: boolean;
  selected?: boolean;
  /** Rows light up when pressed; everything else fades. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** True while a gesture around a touchable has the touch, so that it is no press. */
export const TouchTaken = createContext(false);

/** Each role has its own word for being chosen. */
function chosenState(role: Role, selected?: boolean): object {
  if (selected === undefined) return {};
  if (role === 'tab' || role === 'option') return { 'aria-selected': selected };
  if (role === 'button')
    return { 'aria-pressed': selected, accessibilityState: { selected } };
  return { 'aria-checked': selected };
}

export function Touchable({
  label,
  role = 'button',
  onPress,
  repeats,
  selected,
  feedback = 'fade',
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const taken = useContext(TouchTaken);
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...chosenState(role, selected)}
      {...rest}
      onPress={singleTap(taken ? undefined : onPress, repeats)}
      onLongPress={taken ? undefined : rest.onLongPress}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colours.fill },
  disabled: { opacity: 0.42 },
}));
