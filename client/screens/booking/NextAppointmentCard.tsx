import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MODE_ICONS } from '@/constants/care';
import { SPACING } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useClock';
import { useJoinWindow } from '@/hooks/useJoinWindow';
import { formatAddress } from '@/lib/booking/centres';
import {
  describeConsultation,
  formatCountdown,
  formatStart,
} from '@/lib/booking/formatAppointment';
import type { Appointment } from '@/services/api/generated';

export function NextAppointmentCard({ appointment }: { appointment: Appointment }) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const joinWindow = useJoinWindow(appointment);
  const canJoin = joinWindow?.status === 'open';
  const params = { appointmentId: appointment.id };
  return (
    <Card background="heroCard" gap="lg" style={{ padding: SPACING.xl }}>
      <Touchable
        role="button"
        style={{ gap: SPACING.md }}
        onPress={() => navigation.navigate('Appointment', params)}
      >
        <Row gap="sm">
          <Column grow align="flex-start">
            <Tag tone="accent" label={formatCountdown(appointment, now)} />
          </Column>
          <Icon name="chevron-right" color="onHero" />
        </Row>
        <Column>
          <Text variant="heading" color="onHero">
            {formatStart(appointment, now)}
          </Text>
          <Text color="onHeroSecondary">{describeConsultation(appointment)}, midwife</Text>
        </Column>
        {!canJoin && (
          <Row gap="sm">
            <Icon name={MODE_ICONS[appointment.mode]} size={16} color="onHeroSecondary" />
            <Text variant="caption" color="onHeroSecondary">
              {appointment.centre ? formatAddress(appointment.centre) : joinWindow?.description}
            </Text>
          </Row>
        )}
      </Touchable>
      {canJoin && (
        <Button
          icon="video"
          label="Join call"
          onPress={() => navigation.navigate('Call', params)}
        />
      )}
    </Card>
  );
}
