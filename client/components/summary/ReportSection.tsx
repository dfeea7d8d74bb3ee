import type { ReactNode } from 'react';

import { SectionTitle } from '@/components/Heading';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';

interface ReportSectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  caption?: string;
  children: ReactNode;
}

export function ReportSection({ title, caption, children }: ReportSectionProps) {
  const captionText = caption ? (
    <Text variant="caption" color="textSecondary">
      {caption}
    </Text>
  ) : null;
  return (
    <Column gap="xs" style={{ marginTop: SPACING.xs }}>
      <SectionTitle title={title} action={captionText} />
      <Column gap="md">{children}</Column>
    </Column>
  );
}
