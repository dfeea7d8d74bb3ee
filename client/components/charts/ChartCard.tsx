import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';

interface ChartCardProps {
  title: string;
  /** The data that the chart rests on. */
  caption?: string;
  /** A text summary or caveat, shown last. */
  footnote?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, footnote, children }: ChartCardProps) {
  return (
    <Card role="region" aria-label={title}>
      <Column>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </Column>
      {children}
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
