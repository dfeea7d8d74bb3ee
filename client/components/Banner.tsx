import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { getErrorCode } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Reads `message` aloud, for the outcome of an action. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = 'info',
  action,
  isAnnounced,
}: BannerProps) {
  useAnnouncement(isAnnounced ? message : undefined);
  const { background, text } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Row
      gap="md"
      style={{
        backgroundColor,
        borderRadius: RADII.tile,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
      }}
    >
      <Icon name={icon} size={18} color={text} />
      <Column grow gap="xs" align="flex-start">
        <Text role="alert" variant="caption" color={text}>
          {title ? (
            <Text variant="caption" weight="semibold" color={text}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
        {action && <TextLink color={text} {...action} />}
      </Column>
    </Row>
  );
}

/** Explains a failed action, and renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  if (!error) return null;
  const message = getErrorMessage(error);
  return getErrorCode(error) === 'offline' ? (
    <Banner isAnnounced icon="cloud-off" message={message} />
  ) : (
    <Banner isAnnounced tone="primary" icon="alert-circle" message={message} />
  );
}
