import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BAR_TEXT_SCALE, space, TextLimit } from '../../theme';
import { Divider } from '../Card/Card';
import { type Layer, NoticeHost } from '../Notices/NoticeHost';

export interface FrameProps {
  /** Pinned under the bar. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling and margins to the children, as a long list needs. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The margins of a scrolling screen, for a list that scrolls by itself. */
export const listContent = {
  paddingHorizontal: space.lg,
  paddingTop: space.xs,
  paddingBottom: space.xl,
};

/** What screens and sheets have under their bar. Toasts sit above the footer. */
export function Frame({
  header,
  footer,
  scroll = true,
  scrollRef,
  layer,
  children,
}: FrameProps & { layer: Layer | null }): ReactElement {
  const [scrolled, setScrolled] = useState(false);
  return (
    <TextLimit value={BAR_TEXT_SCALE}>
      {header ? <View style={styles.header}>{header}</View> : null}
      <View
        style={layer === 'sheet' && scroll ? styles.hugging : styles.filling}
      >
        <TextLimit value={Infinity}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              scrollEventThrottle={100}
              onScroll={event =>
                setScrolled(event.nativeEvent.contentOffset.y > space.xs)
              }
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
              style={styles.scroll}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {scroll && scrolled && <Divider atTop />}
          {layer && <NoticeHost layer={layer} />}
        </TextLimit>
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </TextLimit>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, gap: 2 },
  filling: { flex: 1 },
  hugging: { flexShrink: 1 },
  scroll: { outlineOffset: -2 },
  content: { ...listContent, flexGrow: 1, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
