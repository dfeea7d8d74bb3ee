import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { Screen } from '@/components/Screen';
import { describeImportFailure } from '@/lib/import/messages';
import type { DateOrder, ImportFailure } from '@/lib/import/types';

const OPTIONS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'day_first', label: 'Day first: 03/04 is 3 April' },
  { dateOrder: 'month_first', label: 'Month first: 03/04 is 4 March' },
];

interface DateOrderPageProps {
  failure: ImportFailure;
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
            label={label}
            isSelected={dateOrder === selectedOrder}
            onPress={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </Column>
    </Screen>
  );
}
