import { type ReactNode, useState } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

interface ChartCardProps {
  title: string;
  /** The data that the chart rests on. */
  caption?: string;
  /** A text summary or caveat, shown last. */
  footnote?: string;
  /** Shows only `title` and `caption` until they are pressed. */
  isCollapsible?: boolean;
  children: ReactNode;
}

export function ChartCard({ title, caption, footnote, isCollapsible, children }: ChartCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isContentVisible = isExpanded || !isCollapsible;
  const header = (
    <Row gap="md">
      <Column grow>
        <Text role={isCollapsible ? undefined : 'heading'} variant="subheading">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </Column>
      {isCollapsible && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      )}
    </Row>
  );
  return (
    <Card role="region" aria-label={title}>
      {isCollapsible ? (
        <Touchable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ margin: -SPACING.lg, padding: SPACING.lg }}
        >
          {header}
        </Touchable>
      ) : (
        header
      )}
      {isContentVisible && children}
      {isContentVisible && footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
