import type { ComponentProps } from 'react';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';

/** The last row of a ListCard: a caption and a link. */
export function CardFooter({
  caption,
  link,
}: {
  caption: string;
  link: ComponentProps<typeof TextLink>;
}) {
  return (
    <Row
      wrap
      justify="space-between"
      style={{ minHeight: TOUCH_TARGET, alignContent: 'center', columnGap: SPACING.md }}
    >
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <TextLink {...link} />
    </Row>
  );
}
