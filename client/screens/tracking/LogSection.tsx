import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

interface LogSectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function LogSection({ title, accessory, children }: LogSectionProps) {
  return (
    <Column gap="sm" style={{ marginBottom: SPACING.xs }}>
      <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
