import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { usePremiumGate } from '@/hooks/useSubscription';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/lib/cycle/periods';
import type { CycleStatus } from '@/lib/cycle/status';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';

const NO_PERIOD_TEXTS = {
  title: 'Log more periods',
  subtitle: 'If you have periods, mark your last three to get a prediction.',
};
const TOO_FEW_CYCLES_TEXTS = {
  title: 'Log more periods',
  subtitle: 'Mark your last three to see when the next is likely.',
};

const OUT_OF_RANGE_TEXTS = {
  title: 'Log more periods',
  subtitle: `Cycles outside ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days give no prediction, but each one is in your record.`,
};

interface ForecastCardProps {
  status: CycleStatus;
  onEditPeriod: () => void;
}

export function ForecastCard({ status, onEditPeriod }: ForecastCardProps) {
  const navigation = useNavigation();
  const runIfEntitled = usePremiumGate();
  const hasPrediction = 'forecast' in status && status.forecast.prediction !== null;
  return (
    <ListCard>
      <ListRow
        icon="droplet"
        tone="primary"
        {...describeForecast(status)}
        onPress={hasPrediction ? undefined : onEditPeriod}
      />
      {status.kind === 'no_data' && (
        <ListRow
          icon="download"
          title="Import your history"
          subtitle="From another app or a file"
          onPress={() => runIfEntitled(() => navigation.navigate('ImportHistory'))}
        />
      )}
    </ListCard>
  );
}

function describeForecast(status: CycleStatus): { title: string; subtitle: string } {
  if (status.kind === 'no_data') return NO_PERIOD_TEXTS;
  if (status.kind === 'no_recent_period') {
    return {
      title: 'No recent period',
      subtitle: `Your last one started on ${formatDate(status.lastPeriodStartDate, 'full')}.`,
    };
  }
  const { forecast } = status;
  if (!forecast.prediction) {
    return forecast.reason === 'cycles_out_of_range' ? OUT_OF_RANGE_TEXTS : TOO_FEW_CYCLES_TEXTS;
  }

  const { startDate, earliestDate, latestDate } = forecast.prediction;
  const rangeText = `between ${formatDate(earliestDate, 'dayShortMonth')} and ${formatDate(latestDate, 'dayShortMonth')}`;
  return status.kind === 'overdue'
    ? {
        title: `Period expected ${formatCount(status.daysOverdue, 'day')} ago`,
        subtitle: `Predicted ${rangeText}`,
      }
    : {
        title: `Next period around ${formatDate(startDate, 'dayMonth')}`,
        subtitle: `Likely ${rangeText}`,
      };
}
