import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Disclaimer } from '@/components/Disclaimer';
import { EmptyState } from '@/components/EmptyState';
import { ScreenTitle } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ListScreen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useToday } from '@/hooks/useClock';
import { usePatientsQuery } from '@/hooks/usePatients';
import { formatRelativeDay } from '@/lib/booking/formatAppointment';
import { toCalendarDate } from '@/lib/date/calendarDate';
import { matchesSearch } from '@/lib/text/matchesSearch';
import type { CalendarDate, PatientListItem } from '@/services/api/generated';

import { getPatientName, getResultTag } from './appointmentTexts';
import { OfflineBanner } from './OfflineBanner';

export function PatientsScreen() {
  const patientsQuery = usePatientsQuery();
  const [searchText, setSearchText] = useState('');
  const patients = patientsQuery.data ?? [];
  const matches = patients.filter(({ patient }) =>
    matchesSearch(getPatientName(patient), searchText),
  );

  return (
    <ListScreen
      chrome="tabBar"
      onRefresh={patientsQuery.refetch}
      header={
        <>
          <ScreenTitle title="Patients" />
          {patientsQuery.data && <OfflineBanner />}
          {patients.length > 0 && (
            <TextField
              isLabelHidden
              label="Search by name"
              placeholder="Search by name"
              icon="search"
              autoCorrect={false}
              enterKeyHint="search"
              clearButtonMode="while-editing"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      data={matches}
      keyExtractor={({ patient }) => patient.id}
      renderItem={({ item }) => <PatientCard item={item} />}
      ListFooterComponent={matches.length > 0 ? <Disclaimer isAboutScores /> : null}
      ListEmptyComponent={
        <QueryBoundary query={patientsQuery} skeleton={[52, 76, 76, 76]}>
          {() =>
            patients.length === 0 ? (
              <EmptyState
                illustration="people"
                title="No patients yet"
                message="A patient appears here from booking with you until 12 months after the consultation."
              />
            ) : (
              <EmptyState
                illustration="search"
                title="No one by that name"
                message="You see patients who are booked with you, or whom you saw in the last 12 months."
                action={{
                  label: 'Clear search',
                  variant: 'secondary',
                  onPress: () => setSearchText(''),
                }}
              />
            )
          }
        </QueryBoundary>
      }
    />
  );
}

function PatientCard({ item }: { item: PatientListItem }) {
  const navigation = useNavigation();
  const today = useToday();
  const { patient } = item;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={patient.displayName} />}
        title={getPatientName(patient)}
        subtitle={formatAppointmentDate(item, today)}
        tag={getResultTag(patient)}
        trailing={false}
        onPress={() => navigation.navigate('PatientSummary', { patientId: patient.id })}
      />
    </ListCard>
  );
}

function formatAppointmentDate(item: PatientListItem, today: CalendarDate): string | undefined {
  const startsAt = item.nextAppointmentAt ?? item.lastAppointmentAt;
  if (!startsAt) return undefined;
  const dayText = formatRelativeDay(toCalendarDate(new Date(startsAt)), today);
  return `${item.nextAppointmentAt ? 'Next' : 'Last'}: ${dayText}`;
}
