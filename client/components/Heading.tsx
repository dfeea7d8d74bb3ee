import type { ReactNode } from 'react';

import { type ColorToken, TOUCH_TARGET } from '@/constants/theme';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  /** A control at the end of the line. */
  action?: ReactNode;
  isOnHero?: boolean;
}

/** The large title of a tab. */
export function ScreenTitle({
  title,
  caption,
  action,
  isOnHero,
}: HeadingProps & { caption?: string }) {
  return (
    <Row wrap gap="sm" style={{ minHeight: TOUCH_TARGET, alignContent: 'center' }}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 }}>
        {caption ? (
          <Text variant="caption" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
            {caption}
          </Text>
        ) : null}
        <Text role="heading" variant="title" color={getTitleColor(isOnHero)} numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

export function SectionTitle({ title, action, isOnHero }: HeadingProps) {
  return (
    <Row wrap gap="sm" justify="space-between" style={{ minHeight: 40, alignContent: 'center' }}>
      <Text
        role="heading"
        variant="heading"
        color={getTitleColor(isOnHero)}
        style={{ fontSize: 19 }}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

function getTitleColor(isOnHero: boolean | undefined): ColorToken {
  return isOnHero ? 'onHero' : 'text';
}
