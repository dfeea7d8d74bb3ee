import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { ButtonRow } from '@/components/care/ButtonRow';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useHasPassed } from '@/hooks/useClock';
import type { Appointment } from '@/services/api/generated';

import { ConsultationRow } from './ConsultationRow';
import { OutcomeButtons } from './OutcomeButtons';
import { useJoinCallButton } from './useJoinCallButton';

interface CurrentAppointmentCardProps {
  appointment: Appointment;
  /** Whether this card has the main action of the screen. */
  isPrimary: boolean;
}

export function CurrentAppointmentCard({ appointment, isPrimary }: CurrentAppointmentCardProps) {
  const navigation = useNavigation();
  const { patientId, reason, startsAt } = appointment;
  const hasStarted = useHasPassed(startsAt);
  const joinButton = useJoinCallButton(appointment);
  const summaryButton: ButtonProps = {
    label: 'Summary',
    variant: 'secondary',
    onPress: () => navigation.navigate('PatientSummary', { patientId }),
  };
  const buttons: ButtonProps[] = joinButton
    ? [summaryButton, { ...joinButton.props, variant: isPrimary ? 'primary' : 'secondary' }]
    : [summaryButton];

  return (
    <Card style={{ gap: 0, paddingTop: SPACING.xs }}>
      <ConsultationRow appointment={appointment} />
      <Column gap="sm">
        {reason ? (
          <Text numberOfLines={4} style={{ marginBottom: SPACING.xs }}>
            “{reason}”
          </Text>
        ) : null}
        <ButtonRow buttons={buttons} />
        {joinButton?.disabledReason ? (
          <Text variant="caption" color="textSecondary" align="center">
            {joinButton.disabledReason}
          </Text>
        ) : null}
        {hasStarted && (
          <OutcomeButtons appointment={appointment} isPrimary={isPrimary && !joinButton} />
        )}
      </Column>
    </Card>
  );
}
