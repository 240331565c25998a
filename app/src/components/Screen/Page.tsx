import { type ReactElement, type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '../../theme';

interface Props {
  place: 'tab' | 'modal' | 'window';
  children: ReactNode;
}

/** The ground of a screen, clear of the status bar, home bar and keyboard. */
export function Page({ place, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);

  // An iOS modal starts below the status bar, at a height that only layout tells.
  const lowered = place === 'modal' && Platform.OS === 'ios';
  const paddingTop = lowered ? 0 : insets.top;
  const paddingBottom = place === 'tab' ? 0 : insets.bottom;
  const drop = lowered ? window.height - height : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={drop - paddingBottom}
      onLayout={
        lowered
          ? event => setHeight(event.nativeEvent.layout.height)
          : undefined
      }
      style={styles.page}
    >
      <View
        style={[
          styles.page,
          {
            paddingTop,
            paddingBottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
}));
