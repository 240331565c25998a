import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Tone, typography, useTheme, weights } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  weight?: keyof typeof weights;
  align?: 'left' | 'center' | 'right';
  heading?: boolean;
}

const InsideText = createContext(false);
const variants = StyleSheet.create(typography);

/** Text inside other text inherits whatever it does not set. */
export function Text({
  variant,
  tone,
  weight,
  align,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const { colours } = useTheme();
  const outermost = !useContext(InsideText);
  return (
    <InsideText value>
      <NativeText
        role={heading ? 'heading' : undefined}
        {...rest}
        style={[
          (variant ?? outermost) && variants[variant ?? 'body'],
          (tone ?? outermost) && { color: colours[tone ?? 'text'] },
          weight && { fontWeight: weights[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </InsideText>
  );
}
