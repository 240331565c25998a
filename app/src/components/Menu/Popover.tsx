import { type ReactElement, type RefObject, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { makeStyles, radius, shadow, space, TOUCH } from '../../theme';
import type { Action } from '../action';
import { Appear } from '../Appear/Appear';
import { Backdrop } from '../Backdrop/Backdrop';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  anchor: RefObject<View | null>;
  actions: readonly Action[];
  onChoose: (action: Action) => void;
  onDismiss: () => void;
}

const WIDTH = 256;

/** Opens towards the side with more room, and stays inside the area. */
function placeBeside(
  button: LayoutRectangle,
  area: LayoutRectangle,
): ViewStyle {
  const above = button.y - area.y;
  const below = area.height - above - button.height;
  const rightAligned = button.x - area.x + button.width - WIDTH;
  return {
    left: Math.max(
      space.md,
      Math.min(rightAligned, area.width - WIDTH - space.md),
    ),
    maxHeight: Math.max(above, below) - TOUCH,
    ...(below >= above
      ? { top: area.height - below + space.xs }
      : { bottom: area.height - above + space.xs }),
  };
}

function measure(view: View | null): Promise<LayoutRectangle> {
  return new Promise(resolve =>
    view?.measureInWindow((x, y, width, height) =>
      resolve({ x, y, width, height }),
    ),
  );
}

export function Popover({
  anchor,
  actions,
  onChoose,
  onDismiss,
}: Props): ReactElement {
  const styles = useStyles();
  const area = useRef<View>(null);
  const [place, setPlace] = useState<ViewStyle>();
  const findPlace = async (): Promise<void> => {
    const frames = await Promise.all([
      measure(anchor.current),
      measure(area.current),
    ]);
    setPlace(placeBeside(...frames));
  };

  return (
    <View
      ref={area}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      onLayout={findPlace}
      style={StyleSheet.absoluteFill}
    >
      <Backdrop clear onDismiss={onDismiss} />
      {place && (
        <Appear
          rise={'top' in place ? -space.sm : space.sm}
          style={[styles.menu, place]}
        >
          <ScrollView role="menu" bounces={false}>
            {actions.map((action, index) => {
              const afterChoices =
                action.checked === undefined &&
                actions[index - 1]?.checked !== undefined;
              const tone = action.destructive ? 'destructive' : 'text';
              return (
                <Touchable
                  key={action.label}
                  role="menuitem"
                  feedback="highlight"
                  accessibilityState={{ selected: action.checked }}
                  disabled={action.disabled}
                  onPress={() => onChoose(action)}
                  style={[
                    styles.item,
                    index > 0 && styles.divided,
                    afterChoices && styles.parted,
                  ]}
                >
                  <Text tone={tone} style={styles.label}>
                    {action.label}
                  </Text>
                  {action.checked && <Icon name="check" tone="accent" />}
                  {action.icon && !action.checked && (
                    <Icon name={action.icon} tone={tone} />
                  )}
                </Touchable>
              );
            })}
          </ScrollView>
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  menu: {
    position: 'absolute',
    width: WIDTH,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colours.raised,
    boxShadow: shadow.high,
  },
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
  },
  parted: { borderTopWidth: 6, borderColor: colours.page, minHeight: 52 },
  label: { flex: 1 },
}));
