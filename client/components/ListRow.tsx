import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Tag, type TagProps } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

/** Below this width, divided by the font scale, the decorative icon would force words to break. */
const MIN_WIDTH_WITH_ICON = 220;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, with an Avatar for example. */
  leading?: ReactNode;
  tag?: TagProps;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Removes the vertical padding, for a row inside a Card. */
  isDense?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  tag,
  trailing,
  onPress,
  isDense,
}: ListRowProps) {
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();
  const isIconVisible = width / fontScale >= MIN_WIDTH_WITH_ICON;
  const content = (
    <Row gap="md" style={!isDense && { paddingVertical: SPACING.md }}>
      {leading ?? (icon && isIconVisible && <Disc icon={icon} tone={tone} />)}
      <Column grow gap="xs" align="flex-start">
        <Column style={{ alignSelf: 'stretch' }}>
          <Text weight="semibold">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {tag && isCompact && <Tag {...tag} />}
      </Column>
      {tag && !isCompact && <Tag {...tag} />}
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </Row>
  );
  return onPress ? (
    <Touchable role="button" onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
