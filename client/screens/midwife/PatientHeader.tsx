import { PersonHeader } from '@/components/care/PersonHeader';
import type { TagProps } from '@/components/Tag';
import type { Patient } from '@/services/api/generated';

import { getPatientName } from './appointmentTexts';

export function PatientHeader({ patient, tag }: { patient: Patient | undefined; tag: TagProps }) {
  return (
    <PersonHeader
      avatar={{ name: patient?.displayName }}
      title={getPatientName(patient)}
      subtitle={patient?.birthYear ? `Born ${patient.birthYear}` : undefined}
      tag={tag}
    />
  );
}
