import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { NoteCard } from '@/components/care/NoteCard';
import { ReferralCard } from '@/components/care/ReferralCard';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { EXAM_TYPE_LABELS } from '@/constants/care';
import { useCurrentMinute } from '@/hooks/useClock';
import { isUpcoming } from '@/lib/booking/appointments';
import type { Appointment } from '@/services/api/generated';

/** What the midwife recorded. Renders nothing for an upcoming appointment. */
export function AppointmentOutcome({ appointment }: { appointment: Appointment }) {
  const { status, cancelledBy, note, referral, plannedExamTypes, needsNoImaging } = appointment;
  const navigation = useNavigation();
  const now = useCurrentMinute();
  return (
    <>
      {status === 'booked' && !isUpcoming(appointment, now) && (
        <Banner
          tone="neutral"
          icon="clock"
          message="Your midwife has not updated the appointment yet. If it did not take place, you can book a new time."
        />
      )}
      {cancelledBy === 'midwife' && (
        <Banner
          icon="alert-circle"
          title="Your midwife had to cancel."
          message="We are sorry. You can book a new time straight away."
        />
      )}
      {status === 'no_show' && (
        <Banner
          title="This appointment was missed."
          message="Book a new time whenever you are ready."
        />
      )}
      {status === 'completed' && !note && (
        <Banner
          tone="neutral"
          icon="edit-3"
          message="Your midwife's note will appear here once it is written."
        />
      )}
      {note ? <NoteCard title="Your midwife's note" text={note} /> : null}
      {referral && <ReferralCard referral={referral} />}
      {plannedExamTypes.length > 0 && (
        <ListCard>
          <ListRow
            icon="clipboard"
            title="Your follow-up plan"
            subtitle={plannedExamTypes.map((type) => EXAM_TYPE_LABELS[type]).join(' · ')}
            onPress={() => navigation.navigate('ExamList')}
          />
        </ListCard>
      )}
      {needsNoImaging && (
        <Banner
          tone="success"
          icon="check-circle"
          message="Your midwife noted that no imaging is needed for now."
        />
      )}
    </>
  );
}
