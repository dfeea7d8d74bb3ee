import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { usePositionMutation } from '@/hooks/usePosition';
import { formatAddress, sortCentres } from '@/lib/booking/centres';
import type { Centre } from '@/services/api/generated';

interface CentreListProps {
  centres: Centre[];
  onSelect: (centre: Centre) => void;
}

export function CentreList({ centres, onSelect }: CentreListProps) {
  const positionMutation = usePositionMutation();
  const position = positionMutation.data?.status === 'granted' ? positionMutation.data : undefined;
  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="subheading">
          Choose a centre
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={position ? 'check' : 'navigation'}
          label="Nearest first"
          isBusy={positionMutation.isPending}
          onPress={() => positionMutation.mutate()}
        />
      </Row>
      {positionMutation.data?.status === 'denied' && (
        <Banner title="Location is off for Avens." message="You can still choose any centre." />
      )}
      {positionMutation.isError && (
        <Banner
          title="We could not find where you are."
          message="You can still choose any centre."
        />
      )}
      <ListCard>
        {sortCentres(centres, position).map(({ centre, distanceKm }) => (
          <ListRow
            key={centre.id}
            icon="map-pin"
            title={centre.name}
            subtitle={formatAddress(centre)}
            tag={
              distanceKm === undefined
                ? undefined
                : { label: `${Math.max(1, Math.round(distanceKm))} km` }
            }
            onPress={() => onSelect(centre)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        Your location never leaves your phone.
      </Text>
    </>
  );
}
