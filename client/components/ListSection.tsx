import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';

import { Column } from './Layout';
import { ListCard } from './ListCard';
import { Text } from './Text';

/** A ListCard under a section label. */
export function ListSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
