import { type ReactNode, useState } from 'react';

import { Row } from '@/components/Layout';
import { TextLink } from '@/components/TextLink';
import { TOUCH_TARGET } from '@/constants/theme';

const PAGE_SIZE = 20;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Distinguishes this list's button from others on the screen, for screen readers. */
  name: string;
  /** Must return a keyed element. */
  renderItem: (item: Item) => ReactNode;
}

/** Renders the first items, and one more page per press, so that a long history opens quickly. */
export function ExpandableList<Item>({
  items,
  initialCount,
  name,
  renderItem,
}: ExpandableListProps<Item>) {
  const [pageCount, setPageCount] = useState(0);
  const visibleItems = items.slice(0, initialCount + pageCount * PAGE_SIZE);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleItems.length);
  const label = nextCount > 0 ? `Show ${nextCount} more` : 'Show fewer';
  return (
    <>
      {visibleItems.map(renderItem)}
      {items.length > initialCount && (
        <Row justify="center" style={{ minHeight: TOUCH_TARGET, marginVertical: -8 }}>
          <TextLink
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            icon={nextCount > 0 ? 'chevron-down' : 'chevron-up'}
            onPress={() => setPageCount(nextCount > 0 ? pageCount + 1 : 0)}
          />
        </Row>
      )}
    </>
  );
}
