import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MODE_ICONS } from '@/constants/care';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useCentresQuery } from '@/hooks/useCentres';
import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/lib/date/formatDate';
import type { Slot } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { formatMode } from './appointmentTexts';

interface OpenSlotRowProps {
  slot: Slot;
  isDeleting: boolean;
  onDelete: () => void;
}

export function OpenSlotRow({ slot, isDeleting, onDelete }: OpenSlotRowProps) {
  const colors = useColors();
  const { dialogs } = useServices();
  const centre = useCentresQuery().data?.find(({ id }) => id === slot.centreId);
  const time = formatDate(slot.startsAt, 'time');

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete the ${time} slot?`,
      message: 'Patients will no longer be able to book it.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Card
      background="background"
      style={{
        borderWidth: 1,
        borderColor: colors.border,
        paddingVertical: SPACING.sm,
        paddingRight: SPACING.sm,
      }}
    >
      <ListRow
        isDense
        icon={MODE_ICONS[slot.mode]}
        title={`${time} · Open`}
        subtitle={formatMode({ ...slot, centre })}
        trailing={
          isDeleting ? (
            <ActivityIndicator
              aria-label="Deleting"
              color={colors.textSecondary}
              style={{ width: TOUCH_TARGET }}
            />
          ) : (
            <IconButton
              icon="trash-2"
              color="textSecondary"
              label={`Delete the ${time} slot`}
              onPress={() => void confirmDeletion()}
            />
          )
        }
      />
    </Card>
  );
}
