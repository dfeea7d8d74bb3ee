import { ReferralCard } from '@/components/care/ReferralCard';
import { SectionTitle } from '@/components/Heading';
import { Column } from '@/components/Layout';
import type { Appointment, Exam } from '@/services/api/generated';

interface ReferralSectionProps {
  appointments: Appointment[];
  exams: Exam[];
}

/** The referrals that no exam card shows, latest first. */
export function ReferralSection({ appointments, exams }: ReferralSectionProps) {
  const referrals = appointments
    .flatMap(({ referral }) => referral ?? [])
    .filter(({ id }) => !exams.some(({ referral }) => referral?.id === id))
    .reverse();
  if (referrals.length === 0) return null;
  return (
    <Column gap="md">
      <SectionTitle title="Your referrals" />
      {referrals.map((referral) => (
        <ReferralCard key={referral.id} referral={referral} />
      ))}
    </Column>
  );
}
