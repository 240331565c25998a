import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { Menu as PaperMenu, Portal } from 'react-native-paper';

import { MATERIAL, useTheme } from '../../theme';
import type { Action } from '../action';
import { singleTap } from '../Touchable/singleTap';

import { Popover } from './Popover';

interface Props {
  actions: readonly Action[];
  /** Draws the button that opens it. */
  children: (open: () => void) => ReactNode;
}

export function Menu({ actions, children }: Props): ReactElement {
  const { colours } = useTheme();
  const anchor = useRef<View>(null);
  const [visible, setVisible] = useState(false);
  const close = (): void => setVisible(false);
  const choose = (action: Action): void => {
    close();
    action.onPress();
  };
  const button = children(() => {
    Keyboard.dismiss();
    setVisible(true);
  });

  useEffect(() => {
    if (!MATERIAL || !visible) return;
    // Paper closes its menu on Android's back, but lets the screen close too.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setVisible(false);
      return true;
    });
    return () => back.remove();
  }, [visible]);

  if (MATERIAL) {
    return (
      <PaperMenu
        visible={visible}
        onDismiss={close}
        anchor={button}
        anchorPosition="bottom"
        // Edge to edge, the measured position already counts the status bar.
        statusBarHeight={0}
      >
        {actions.map(action => (
          <PaperMenu.Item
            key={action.label}
            title={action.label}
            leadingIcon={action.icon}
            trailingIcon={action.checked ? 'check' : undefined}
            disabled={action.disabled}
            titleStyle={action.destructive && { color: colours.destructive }}
            onPress={singleTap(() => choose(action))}
          />
        ))}
      </PaperMenu>
    );
  }

  return (
    <View ref={anchor} collapsable={false}>
      {button}
      {visible && (
        <Portal>
          <Popover
            anchor={anchor}
            actions={actions}
            onChoose={choose}
            onDismiss={close}
          />
        </Portal>
      )}
    </View>
  );
}
