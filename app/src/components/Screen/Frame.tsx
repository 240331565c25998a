import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode, Ref } from 'react';

import { space } from '../../theme';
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
  return (
    <>
      {header ? <View style={styles.header}>{header}</View> : null}
      <View
        style={layer === 'sheet' && scroll ? styles.hugging : styles.filling}
      >
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            style={styles.scroll}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {layer && <NoticeHost layer={layer} />}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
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
    paddingVertical: space.sm,
    gap: space.sm,
  },
});
