import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';

import { useColors } from './useColors';
import { type ScrollEdges, useScrollEdges } from './useScrollEdges';

interface FrameProps {
  /** What already covers a safe-area edge: a native header (top), the tab bar (bottom) or nothing. */
  chrome?: 'header' | 'tabBar' | 'none';
  background?: 'background' | 'heroBackground' | 'surface';
  /** Fixed above the scrolling content. */
  header?: ReactNode;
  /** Fixed below the scrolling content, and kept above the keyboard. */
  footer?: ReactNode;
}

interface ScreenProps extends FrameProps {
  onRefresh?: () => Promise<unknown>;
}

interface ScrollScreenProps extends ScreenProps {
  children: ReactNode;
  /** A new value remounts the content, scrolled to the top. */
  contentKey?: string;
  /** Draws the footer as a sheet that reaches the bottom edge. */
  hasFooterSheet?: boolean;
  /** Scrolls the footer with the content, where a tall one would leave the content no room. */
  isFooterInline?: boolean;
}

/** A scrolling screen that keeps the focused field above the keyboard. */
export function Screen({
  children,
  contentKey,
  onRefresh,
  footer,
  isFooterInline,
  ...frameProps
}: ScrollScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const { edges, scrollProps } = useScrollEdges();
  return (
    <Frame
      {...frameProps}
      edges={edges}
      footer={isFooterInline ? null : footer}
      onFooterResize={setFooterHeight}
    >
      <KeyboardAwareScrollView
        key={contentKey}
        bottomOffset={(isFooterInline ? BUTTON_HEIGHT : footerHeight) + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {children}
        {isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
    </Frame>
  );
}

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  chrome,
  background,
  header,
  footer,
  onRefresh,
  ...listProps
}: ScreenProps & Omit<FlatListProps<Item>, 'onRefresh'>) {
  const refreshControl = useRefreshControl(onRefresh);
  const { edges, scrollProps } = useScrollEdges();
  return (
    <Frame chrome={chrome} background={background} header={header} footer={footer} edges={edges}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollProps}
        {...listProps}
      />
    </Frame>
  );
}

function Frame({
  chrome = 'header',
  background = 'background',
  header,
  footer,
  edges,
  hasFooterSheet,
  onFooterResize,
  children,
}: FrameProps & {
  children: ReactNode;
  edges: ScrollEdges;
  hasFooterSheet?: boolean;
  onFooterResize?: (height: number) => void;
}) {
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

function HeroStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

function useRefreshControl(
  onRefresh: ScreenProps['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.outline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  topEdge: { height: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_PADDING, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md },
  inlineFooter: { gap: SPACING.sm },
  footerSheet: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
