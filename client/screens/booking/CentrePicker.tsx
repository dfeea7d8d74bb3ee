import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { TextLink } from '@/components/TextLink';
import { useIsCompact } from '@/components/useIsCompact';
import { useCentresQuery } from '@/hooks/useCentres';
import { formatAddress } from '@/lib/booking/centres';
import type { Centre } from '@/services/api/generated';

import { CentreList } from './CentreList';
import { CentreMapCard, MAP_HEIGHTS } from './CentreMapCard';

interface CentrePickerProps {
  selectedCentre: Centre | undefined;
  onChange: (centre: Centre | undefined) => void;
}

/** The list collapses to the selected centre, so that its slots are in view. */
export function CentrePicker({ selectedCentre, onChange }: CentrePickerProps) {
  const isCompact = useIsCompact();
  const centresQuery = useCentresQuery();
  if (centresQuery.data?.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title="No centres yet"
        message="You can still see a midwife by video."
      />
    );
  }
  return (
    <QueryBoundary query={centresQuery} skeleton={[MAP_HEIGHTS.allCentres, 44, 214]}>
      {(centres) => (
        <Column gap="md">
          {!(selectedCentre && isCompact) && (
            <CentreMapCard
              centres={selectedCentre ? [selectedCentre] : centres}
              selectedCentreId={selectedCentre?.id}
            />
          )}
          {selectedCentre ? (
            <Card>
              <ListRow
                isDense
                icon={isCompact ? undefined : 'map-pin'}
                title={selectedCentre.name}
                subtitle={formatAddress(selectedCentre)}
                trailing={
                  <TextLink
                    label="Change"
                    accessibilityLabel="Change centre"
                    onPress={() => onChange(undefined)}
                  />
                }
              />
            </Card>
          ) : (
            <CentreList centres={centres} onSelect={onChange} />
          )}
        </Column>
      )}
    </QueryBoundary>
  );
}
