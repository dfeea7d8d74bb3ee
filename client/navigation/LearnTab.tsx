import { ScreenTitle } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { useRefreshAll } from '@/hooks/useSync';
import { AdviceSection } from '@/screens/advice/AdviceSection';

export function LearnTab() {
  const refreshAll = useRefreshAll();
  return (
    <Screen chrome="tabBar" onRefresh={refreshAll}>
      <ScreenTitle title="Learn" />
      <AdviceSection />
    </Screen>
  );
}
