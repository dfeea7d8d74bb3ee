import type { ReactNode } from 'react';

import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={{ paddingHorizontal: SPACING.lg }}
      >
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
