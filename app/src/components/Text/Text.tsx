import { createContext, memo, type ReactElement, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { mapValues } from 'es-toolkit/object';

import {
  makeStyles,
  MOST_GROWTH,
  TextLimit,
  type Tone,
  typography,
  weights,
} from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  weight?: keyof typeof weights;
  align?: keyof typeof alignments;
  heading?: boolean;
}

const InsideText = createContext(false);
const variants = StyleSheet.create(typography);
const fontWeights = StyleSheet.create(
  mapValues(weights, fontWeight => ({ fontWeight })),
);
const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useTones = makeStyles(({ colours }) =>
  mapValues(colours, color => ({ color })),
);

/** Text inside other text inherits whatever it does not set. */
export const Text = memo(function Text({
  variant,
  tone,
  weight,
  align,
  heading,
  maxFontSizeMultiplier = variant && MOST_GROWTH[variant],
  style,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  const outermost = !useContext(InsideText);
  const most = Math.min(
    useContext(TextLimit),
    maxFontSizeMultiplier ?? Infinity,
  );
  return (
    <InsideText value>
      <NativeText
        role={heading ? 'heading' : undefined}
        maxFontSizeMultiplier={most < Infinity ? most : undefined}
        {...rest}
        style={[
          (variant ?? outermost) && variants[variant ?? 'body'],
          (tone ?? outermost) && tones[tone ?? 'text'],
          weight && fontWeights[weight],
          align && alignments[align],
          style,
        ]}
      />
    </InsideText>
  );
});
