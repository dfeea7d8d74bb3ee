import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ScreenTitle } from '@/components/Heading';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SyncBanner } from '@/components/SyncBanner';
import { useIsCompact } from '@/components/useIsCompact';
import { usePremiumGate, useSubscriptionQuery } from '@/hooks/useSubscription';
import { useRefreshAll, useSyncBannerProps } from '@/hooks/useSync';
import { useTrackingQuery } from '@/hooks/useTracking';
import { combineQueries } from '@/lib/query/combineQueries';
import type { PatientTabParamList } from '@/navigation/types';

import { LockedCalendar } from './LockedCalendar';
import { MonthSection } from './MonthSection';
import { RenewalBanner } from './RenewalBanner';
import { TreatmentsSection } from './TreatmentsSection';
import { TrendsSection } from './TrendsSection';

const SECTION_LABELS = { month: 'Month', trends: 'Trends', treatments: 'Treatments' };
const SKELETONS = { month: [360, 72, 88], trends: [88, 228, 220], treatments: [72, 72] };

export function CalendarScreen({
  navigation,
  route,
}: BottomTabScreenProps<PatientTabParamList, 'Calendar'>) {
  const section = route.params?.section ?? 'month';
  const [isEditingPeriod, setIsEditingPeriod] = useState(false);
  const subscriptionQuery = useSubscriptionQuery();
  const query = combineQueries({ subscription: subscriptionQuery, tracking: useTrackingQuery() });
  const syncBannerProps = useSyncBannerProps();
  const refreshAll = useRefreshAll();
  const runIfEntitled = usePremiumGate();
  const isCompact = useIsCompact();

  if (subscriptionQuery.data?.status === 'none') {
    return (
      <Screen chrome="tabBar" onRefresh={refreshAll}>
        <ScreenTitle title="Calendar" />
        <LockedCalendar />
      </Screen>
    );
  }

  const startEditingPeriod = () => runIfEntitled(() => setIsEditingPeriod(true));
  const editButton = isEditingPeriod ? (
    <Button label="Done" size="small" onPress={() => setIsEditingPeriod(false)} />
  ) : (
    <Button
      label={isCompact ? 'Edit period' : 'Edit period days'}
      accessibilityLabel="Edit period days"
      variant="secondary"
      size="small"
      onPress={startEditingPeriod}
    />
  );

  return (
    <Screen chrome="tabBar" onRefresh={refreshAll}>
      <ScreenTitle title="Calendar" action={section === 'month' && query.data && editButton} />
      <SegmentedControl
        labels={SECTION_LABELS}
        value={section}
        onChange={(nextSection) => {
          setIsEditingPeriod(false);
          navigation.setParams({ section: nextSection });
        }}
      />
      <QueryBoundary query={query} skeleton={SKELETONS[section]}>
        {({ tracking }) => (
          <>
            <SyncBanner {...syncBannerProps} />
            {syncBannerProps.status.rejection !== 'subscription_required' && <RenewalBanner />}
            {section === 'month' && (
              <MonthSection
                {...tracking}
                isEditingPeriod={isEditingPeriod}
                onEditPeriod={startEditingPeriod}
              />
            )}
            {section === 'trends' && <TrendsSection {...tracking} />}
            {section === 'treatments' && <TreatmentsSection {...tracking} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
