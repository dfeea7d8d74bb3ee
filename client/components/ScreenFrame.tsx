import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import type { ScrollEdges } from './useScrollEdges';

type ScrollRef = Parameters<typeof useScrollToTop>[0];

export interface FrameProps {
  /** What already covers a safe-area edge: a native header (top), the tab bar (bottom) or nothing. */
  chrome?: 'header' | 'tabBar' | 'none';
  background?: 'background' | 'heroBackground' | 'surface';
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content, and kept above the keyboard. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends FrameProps {
  /** The scroll view. */
  children: ReactNode;
  scrollRef: ScrollRef;
  edges: ScrollEdges;
  hasFooterSheet?: boolean;
  onFooterResize?: (height: number) => void;
}

/** The background, safe areas, header and footer around a screen's scroll view. */
export function ScreenFrame({
  chrome = 'header',
  background = 'background',
  header,
  footer,
  scrollRef,
  edges,
  hasFooterSheet,
  onFooterResize,
  children,
}: ScreenFrameProps) {
  const colors = useColors();
  const backgroundColor = colors[background];
  const edgeColor = background === 'heroBackground' ? colors.onHeroMuted : colors.border;
  const insets = useSafeAreaInsets();
  const paddingTop = chrome === 'header' ? 0 : insets.top;
  const paddingBottom = chrome === 'tabBar' ? 0 : insets.bottom;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor,
        paddingTop,
        paddingBottom: hasFooterSheet ? 0 : paddingBottom,
      }}
    >
      {background === 'heroBackground' && <HeroStatusBar />}
      {chrome === 'tabBar' && <TabPressScroller scrollRef={scrollRef} />}
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={[styles.topEdge, edges.isScrolled && { backgroundColor: edgeColor }]} />
      {children}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: paddingBottom }}
          onLayout={({ nativeEvent }) => onFooterResize?.(nativeEvent.layout.height)}
          style={[
            styles.footer,
            hasFooterSheet
              ? [
                  styles.footerSheet,
                  { backgroundColor: colors.surface, paddingBottom: paddingBottom + SPACING.md },
                ]
              : {
                  backgroundColor,
                  borderTopWidth: 1,
                  borderTopColor: edges.isOverflowing ? edgeColor : backgroundColor,
                },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

// These two are components because their hooks need a navigator, which some screens are outside.
function HeroStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function TabPressScroller({ scrollRef }: { scrollRef: ScrollRef }) {
  useScrollToTop(scrollRef);
  return null;
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  topEdge: { height: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
  footerSheet: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
