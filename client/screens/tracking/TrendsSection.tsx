import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { TrendsReport } from '@/components/summary/TrendsReport';
import { useToday } from '@/hooks/useClock';
import { usePremiumGate } from '@/hooks/useSubscription';
import type { TrackingData } from '@/hooks/useTracking';
import { isLoggedDay } from '@/lib/cycle/loggedDay';

export function TrendsSection(tracking: TrackingData) {
  const navigation = useNavigation();
  const today = useToday();
  const runIfEntitled = usePremiumGate();
  if (tracking.cycleDays.some(isLoggedDay) || tracking.treatmentLogs.some(({ taken }) => taken)) {
    return <TrendsReport {...tracking} today={today} />;
  }
  return (
    <EmptyState
      illustration="trends"
      title="No trends yet"
      message="Log a few days to see how your pain and symptoms follow your cycle."
      action={{
        label: 'Log today',
        icon: 'plus',
        onPress: () => runIfEntitled(() => navigation.navigate('DayLog', { date: today })),
      }}
    />
  );
}
