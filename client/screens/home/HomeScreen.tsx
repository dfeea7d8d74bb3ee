import { useNavigation } from '@react-navigation/native';

import { ScreenTitle } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SyncBanner } from '@/components/SyncBanner';
import { useToday } from '@/hooks/useClock';
import { useJourneyQuery } from '@/hooks/useJourney';
import { useRefreshAll, useSyncBannerProps } from '@/hooks/useSync';
import { useUser } from '@/hooks/useUser';
import { formatDate } from '@/lib/date/formatDate';

import { ImminentAppointmentCard } from './ImminentAppointmentCard';
import { JourneySteps } from './JourneySteps';
import { TodayStrip } from './TodayStrip';

export function HomeScreen() {
  const navigation = useNavigation();
  const { displayName } = useUser();
  const today = useToday();
  const journeyQuery = useJourneyQuery();
  const syncBannerProps = useSyncBannerProps();
  const refreshAll = useRefreshAll();

  return (
    <Screen chrome="tabBar" background="heroBackground" onRefresh={refreshAll}>
      <ScreenTitle
        isOnHero
        caption={formatDate(today, 'weekdayDayMonth')}
        title={displayName ? `Hello, ${displayName}` : 'Hello'}
        action={
          <IconButton
            icon="life-buoy"
            label="When to get help now"
            color="onHero"
            background="heroMuted"
            onPress={() => navigation.navigate('UrgentCare')}
          />
        }
      />
      <SyncBanner {...syncBannerProps} />
      <ImminentAppointmentCard />
      <TodayStrip />
      <QueryBoundary query={journeyQuery} skeleton={[40, 150, 52, 52, 52, 52]} isOnHero>
        {(journey) => <JourneySteps journey={journey} />}
      </QueryBoundary>
    </Screen>
  );
}
