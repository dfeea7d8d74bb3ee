import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';

import { Illustration, type IllustrationName } from './artwork/Illustration';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
  isOnHero?: boolean;
  /** A secondary action or further detail. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isOnHero,
  children,
}: EmptyStateProps) {
  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      style={{ flexGrow: 1, paddingVertical: SPACING.xl }}
    >
      <Illustration name={illustration} />
      <Column gap="sm" style={{ maxWidth: 320 }}>
        <Text role="heading" variant="heading" align="center" color={isOnHero ? 'onHero' : 'text'}>
          {title}
        </Text>
        <Text align="center" color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}>
          {message}
        </Text>
      </Column>
      {action && <Button style={{ minWidth: 232 }} {...action} />}
      {children}
    </Column>
  );
}
