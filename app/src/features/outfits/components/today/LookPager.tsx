import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  Appear,
  IconButton,
  OutOfSight,
  PageDots,
  Stack,
  Text,
  useCanvasSize,
} from '../../../../components';
import { BAR_TEXT_SCALE, makeStyles, space } from '../../../../theme';

interface Props<Page> {
  pages: readonly Page[];
  index: number;
  tip: string | null;
  onShow: (index: number) => void;
  renderPage: (page: Page, side: number, isShown: boolean) => ReactNode;
}

/** Of the window's height. Banners and toasts make the screen scroll before they take this. */
const LEAST_SHARE = 0.35;

/** Square pages that are swiped through, or stepped through by the arrows. */
export function LookPager<Page extends { key: string }>({
  pages,
  index,
  tip,
  onShow,
  renderPage,
}: Props<Page>): ReactElement {
  const styles = useStyles();
  const { width, side, onLayout } = useCanvasSize();
  const minHeight = useWindowDimensions().height * LEAST_SHARE;
  const strip = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (Math.round(offset.current / width) === index) return;
    strip.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  const step = (by: number): void =>
    strip.current?.scrollTo({ x: (index + by) * width });

  return (
    <View style={styles.canvas}>
      {tip && (
        <Text
          variant="footnote"
          tone="onFill"
          align="center"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.tip}
        >
          {tip}
        </Text>
      )}
      <View style={{ flexGrow: 1, minHeight }} onLayout={onLayout}>
        <ScrollView
          ref={strip}
          horizontal
          pagingEnabled
          role="group"
          aria-label="Looks"
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => {
            offset.current = nativeEvent.contentOffset.x;
            onShow(Math.max(0, Math.round(offset.current / width)));
          }}
          style={StyleSheet.absoluteFill}
        >
          {pages.map((page, at) => (
            <View key={at} style={[styles.page, { width }]}>
              {Math.abs(at - index) <= 1 && (
                <OutOfSight key={page.key} inSight={at === index}>
                  <Appear>{renderPage(page, side, at === index)}</Appear>
                </OutOfSight>
              )}
            </View>
          ))}
        </ScrollView>
      </View>
      {pages.length > 1 && (
        <Stack row align="center" justify="center" style={styles.steps}>
          <IconButton
            repeats
            icon="chevron-left"
            label="Previous look"
            variant="quiet"
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <PageDots count={pages.length} index={index} />
          <IconButton
            repeats
            icon="chevron-right"
            label="Next look"
            variant="quiet"
            disabled={index === pages.length - 1}
            onPress={() => step(1)}
          />
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  canvas: { flexGrow: 1, backgroundColor: colours.canvas },
  tip: { marginTop: space.sm, marginBottom: -space.sm },

  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  steps: {
    marginTop: -space.lg,
    marginBottom: -space.xs,
    pointerEvents: 'box-none',
  },
}));
