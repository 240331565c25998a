import { type ReactElement, useContext, useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Modal,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, radius, space } from '../../theme';
import type { Action } from '../action';
import { Appear } from '../Appear/Appear';
import { Backdrop } from '../Backdrop/Backdrop';
import { Bar } from '../Bar/Bar';
import { BarButton } from '../Bar/BarButton';
import { glide } from '../glide';
import { NoticesContext } from '../Notices/context';
import { Frame, type FrameProps } from '../Screen/Frame';

interface Props extends FrameProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  confirm?: Action;
  closeLabel?: string;
}

/** Dragged down this far, the sheet closes. */
const DISMISS_DRAG = 90;

/** A few frames, for iOS to take a closed sheet's window down. */
const CLOSING_MS = 100;

/** iOS may drop a modal screen that opens or closes in the same moment as a sheet. */
export function afterSheetCloses(next: () => unknown): void {
  setTimeout(next, CLOSING_MS);
}

/** As tall as its content or, with `scroll={false}`, as tall as there is room. */
export function Sheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: Omit<Props, 'visible'>): ReactElement {
  // Android's back goes to the sheet's window, even with a dialog drawn over it.
  const dialog = useContext(NoticesContext)?.dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => (dialog ? dialog.onAnswer(null) : props.onClose())}
    >
      <Portal.Host>
        <Backdrop onDismiss={props.onClose} />
        <Panel {...props} />
      </Portal.Host>
    </Modal>
  );
}

function Panel({
  title,
  onClose,
  confirm,
  closeLabel = confirm ? 'Cancel' : 'Close',
  ...frame
}: Omit<Props, 'visible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [drag] = useState(() => new Animated.Value(0));
  const grabbedAt = useRef(0);
  const dragged = { transform: [{ translateY: drag }] };
  const pulled = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - grabbedAt.current);
  const letGo = (): void => glide(drag, 0, 300);
  const height = frame.scroll === false ? styles.tall : styles.hugging;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.area, { paddingTop: insets.top + space.xl }]}
    >
      <Appear rise={160} style={height}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            height,
            { paddingBottom: insets.bottom },
            dragged,
          ]}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={({ nativeEvent }) => {
              grabbedAt.current = nativeEvent.pageY;
            }}
            onResponderMove={event => drag.setValue(pulled(event))}
            onResponderRelease={event => {
              if (pulled(event) > DISMISS_DRAG) onClose();
              letGo();
            }}
            onResponderTerminate={letGo}
          >
            <View style={styles.grabber} />
            <Bar
              title={title}
              exit={{ kind: 'close', label: closeLabel, onPress: onClose }}
              actions={confirm && <BarButton {...confirm} strong />}
            />
          </View>

          <Frame {...frame} layer="sheet" />
        </Animated.View>
      </Appear>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  area: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tall: { flex: 1 },
  hugging: { flexShrink: 1 },
  panel: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colours.sheet,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    marginBottom: -space.xs,
    borderRadius: radius.pill,
    backgroundColor: colours.separator,
  },
}));
