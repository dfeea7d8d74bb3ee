import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { BUTTON_HEIGHT, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { useScrollEdges } from './useScrollEdges';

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
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const { edges, scrollProps } = useScrollEdges();
  return (
    <ScreenFrame
      scrollRef={scrollRef}
      {...frameProps}
      edges={edges}
      footer={isFooterInline ? null : footer}
      onFooterResize={setFooterHeight}
    >
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollRef}
        bottomOffset={(isFooterInline ? BUTTON_HEIGHT : footerHeight) + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {children}
        {isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
      </KeyboardAwareScrollView>
    </ScreenFrame>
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
  const scrollRef = useRef<FlatList<Item>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const { edges, scrollProps } = useScrollEdges();
  return (
    <ScreenFrame
      scrollRef={scrollRef}
      chrome={chrome}
      background={background}
      header={header}
      footer={footer}
      edges={edges}
    >
      <FlatList
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        {...scrollProps}
        {...listProps}
      />
    </ScreenFrame>
  );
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
  content: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_PADDING, paddingTop: SPACING.md },
  inlineFooter: { gap: SPACING.sm },
});
