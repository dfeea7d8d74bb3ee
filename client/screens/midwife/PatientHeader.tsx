import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Patient } from '@/services/api/generated';

import { getPatientName } from './appointmentTexts';

interface PatientHeaderProps {
  patient: Patient | undefined;
  /** A Tag, shown beside the birth year. */
  children: ReactNode;
}

export function PatientHeader({ patient, children }: PatientHeaderProps) {
  return (
    <Row gap="lg">
      <Avatar name={patient?.displayName} size={60} />
      <Column grow gap="xs">
        <Text role="heading" variant="heading">
          {getPatientName(patient)}
        </Text>
        <Row wrap gap="sm">
          {patient?.birthYear ? <Text color="textSecondary">Born {patient.birthYear}</Text> : null}
          {children}
        </Row>
      </Column>
    </Row>
  );
}
