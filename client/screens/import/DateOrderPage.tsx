import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { Screen } from '@/components/Screen';
import { formatDate } from '@/lib/date/formatDate';
import { parseDateCell } from '@/lib/import/dates';
import { describeImportFailure } from '@/lib/import/messages';
import type { DateOrder, ImportFailure } from '@/lib/import/types';
import type { CalendarDate } from '@/services/api/generated';

const OPTIONS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'day_first', label: 'Day first' },
  { dateOrder: 'month_first', label: 'Month first' },
];

interface DateOrderPageProps {
  failure: Extract<ImportFailure, { cause: 'ambiguous_date_order' }>;
  error: unknown;
  isBusy: boolean;
  onContinue: (dateOrder: DateOrder) => void;
}

export function DateOrderPage({ failure, error, isBusy, onContinue }: DateOrderPageProps) {
  const [selectedOrder, setSelectedOrder] = useState<DateOrder>();
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={selectedOrder ? 'Continue' : 'Choose one to continue'}
            isBusy={isBusy}
            isDisabled={!selectedOrder}
            onPress={() => selectedOrder && onContinue(selectedOrder)}
          />
        </>
      }
    >
      <EmptyState
        illustration="calendar"
        title="How are dates written?"
        message={describeImportFailure(failure)}
      />
      <Column gap="sm" role="radiogroup" aria-label="Date order">
        {OPTIONS.map(({ dateOrder, label }) => (
          <OptionCard
            key={dateOrder}
            label={describeOption(label, parseDateCell(failure.example, dateOrder))}
            isSelected={dateOrder === selectedOrder}
            onPress={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </Column>
    </Screen>
  );
}

/** `exampleDate` is null when the file's example is not a date in the option's order. */
function describeOption(label: string, exampleDate: CalendarDate | null): string {
  return exampleDate ? `${label}: ${formatDate(exampleDate, 'full')}` : label;
}
