import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  BAR_TEXT_SCALE,
  type Colours,
  radius,
  space,
  type Tone,
  useLargeText,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

const LOOKS = {
  accent: ['accentSoft', 'accent'],
  neutral: ['fill', 'onFill'],
  warning: ['warningSoft', 'warning'],
  positive: ['positiveSoft', 'positive'],
  destructive: ['destructiveSoft', 'destructive'],
  overlay: ['card', 'text'],
} satisfies Record<string, [ground: keyof Colours, ink: Tone]>;

interface Props {
  label: string;
  icon?: IconName;
  tone?: keyof typeof LOOKS;
}

export function Badge({ label, icon, tone = 'accent' }: Props): ReactElement {
  const { colours } = useTheme();
  const largeText = useLargeText();
  const [ground, ink] = LOOKS[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colours[ground] }]}>
        {icon && !largeText && (
          <Icon
            name={icon}
            size={15}
            tone={tone === 'overlay' ? 'accent' : ink}
          />
        )}
        <Text
          variant="footnote"
          weight="semibold"
          tone={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
