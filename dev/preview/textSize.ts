import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import type { ReactNode, Ref } from 'react';

import { isOn, NETWORK_CHANNEL } from './switches';

interface Forwarding {
  render(props: TextProps, ref: Ref<HTMLElement>): ReactNode;
}

const LARGE = 2;

const scaled = (points: number | undefined): string | undefined =>
  points
    ? `calc(${points}px * min(var(--scale), var(--most, ${LARGE})) * var(--fit, 1))`
    : undefined;

function shrinkToFit(text: HTMLElement | null): void {
  text?.style.removeProperty('--fit');
  if (text && text.scrollWidth > text.clientWidth)
    text.style.setProperty(
      '--fit',
      String(text.clientWidth / (text.scrollWidth + 4)),
    );
}

function drawScaled(component: Forwarding): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const sizes = {
      '--scale': String(useWindowDimensions().fontScale),
      '--most':
        props.allowFontScaling === false
          ? '1'
          : props.maxFontSizeMultiplier?.toString(),
      fontSize: scaled(fontSize),
      lineHeight: scaled(lineHeight),
    } as TextStyle;
    return render(
      { ...props, style: [props.style, sizes] },
      props.adjustsFontSizeToFit ? text => shrinkToFit(text) : ref,
    );
  };
}

/**
 * A phone multiplies all text by the owner's setting, up to each text's own limit,
 * and reports it as `fontScale`. react-native-web does neither, so this adds both.
 */
export function followTextSize(): void {
  const report = (): void => {
    Dimensions.get('window').fontScale = isOn('large-text', document.cookie)
      ? LARGE
      : 1;
  };
  report();
  Dimensions.addEventListener('change', report);
  new BroadcastChannel(NETWORK_CHANNEL).onmessage = () =>
    visualViewport?.dispatchEvent(new Event('resize'));
  for (const component of [Text, TextInput])
    drawScaled(component as unknown as Forwarding);
}
