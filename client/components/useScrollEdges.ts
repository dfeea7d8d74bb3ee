import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface ScrollEdges {
  isScrolled: boolean;
  isOverflowing: boolean;
}

/** Tracks whether the scroll view that receives `scrollProps` clips its content. */
export function useScrollEdges() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasOffset, setHasOffset] = useState(false);
  // Both heights are rounded to pixels, so content that fits can differ by a fraction of a point.
  const isOverflowing = contentHeight - viewportHeight > 1;
  const edges: ScrollEdges = { isOverflowing, isScrolled: isOverflowing && hasOffset };
  const scrollProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScroll: ({ nativeEvent }) => setHasOffset(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    // A hardware keyboard must be able to scroll content that contains no control.
    tabIndex: isOverflowing ? 0 : undefined,
  } satisfies ScrollViewProps;
  return { edges, scrollProps };
}
