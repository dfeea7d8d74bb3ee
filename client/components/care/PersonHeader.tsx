import type { ComponentProps } from 'react';

import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { Tag, type TagProps } from '@/components/Tag';
import { Text } from '@/components/Text';

// Keeps a long word on one line beside the avatar.
const MAX_TITLE_FONT_SCALE = 1.2;

interface PersonHeaderProps {
  avatar: ComponentProps<typeof Avatar>;
  title: string;
  subtitle?: string;
  tag: TagProps;
}

export function PersonHeader({ avatar, title, subtitle, tag }: PersonHeaderProps) {
  return (
    <Row gap="lg">
      <Avatar size={60} {...avatar} />
      <Column grow gap="xs">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
        <Row wrap gap="sm">
          {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          <Tag {...tag} />
        </Row>
      </Column>
    </Row>
  );
}
