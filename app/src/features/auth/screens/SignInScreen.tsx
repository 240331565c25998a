import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Banner, PlainScreen, Stack, Text } from '../../../components';
import { space, useLargeText } from '../../../theme';
import { Artwork } from '../components/Artwork';
import { SignInForm } from '../components/SignInForm';

interface Props {
  /** The address of an account that has just been deleted elsewhere. */
  deleted: string | null;
}

export function SignInScreen({ deleted }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const largeText = useLargeText();

  // The phone brings only the field into view; its button must show too.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      scroller.current?.scrollToEnd(),
    );
    return () => shown.remove();
  }, []);

  return (
    <PlainScreen scrollRef={scroller}>
      <View style={styles.above} />
      <Stack gap="lg">
        {!largeText && <Artwork />}
        <Stack gap="xs">
          <Text heading variant="largeTitle" align="center">
            Almirah
          </Text>
          <Text tone="secondary" align="center">
            Everything you own and wear.
          </Text>
        </Stack>
      </Stack>
      <View style={styles.between} />
      {deleted && (
        <Banner
          tone="warning"
          title="Your account was deleted"
          message={`The records and pictures of ${deleted} have been removed from this phone too.`}
        />
      )}
      <SignInForm />
      <View style={styles.between} />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 2.5 },
  between: { flexGrow: 1, marginVertical: -space.xs },
});
