import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { TrendsReport } from '@/components/summary/TrendsReport';
import { useToday } from '@/hooks/useClock';
import { usePremiumGate } from '@/hooks/useSubscription';
import { type Diary, hasDiaryEntries } from '@/lib/cycle/diary';
import { buildDiarySummary } from '@/lib/summary/healthSummary';

export function TrendsSection(diary: Diary) {
  const navigation = useNavigation();
  const today = useToday();
  const runIfEntitled = usePremiumGate();
  if (hasDiaryEntries(diary)) {
    return <TrendsReport summary={buildDiarySummary(diary, today)} />;
  }
  return (
    <EmptyState
      illustration="trends"
      title="No trends yet"
      message="Log a few days to see how your pain and symptoms change over time."
      action={{
        label: 'Log today',
        icon: 'plus',
        onPress: () => runIfEntitled(() => navigation.navigate('DayLog', { date: today })),
      }}
    />
  );
}
