import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDeleteAccountMutation } from '@/hooks/useAccountData';
import { useSubscriptionQuery } from '@/hooks/useSubscription';
import { useUser } from '@/hooks/useUser';
import type { Role } from '@/services/api/generated';

import { DownloadDataRow } from './ExportRows';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';

const CONSEQUENCES: Record<Role, { icon: IconName; title: string; subtitle: string }[]> = {
  patient: [
    {
      icon: 'calendar',
      title: 'Appointments are cancelled',
      subtitle: 'Even those in the next 24 hours',
    },
    {
      icon: 'trash-2',
      title: 'Your record is erased',
      subtitle: 'From this phone now, and from our servers within 30 days',
    },
  ],
  midwife: [
    {
      icon: 'calendar',
      title: 'Your schedule is cleared',
      subtitle: 'Upcoming appointments are cancelled and your slots removed',
    },
    {
      icon: 'file-text',
      title: 'Patients keep their records',
      subtitle: 'Your notes and referrals stay, without your name',
    },
  ],
};

export function DeleteAccountScreen() {
  const { role } = useUser();
  const deleteAccount = useDeleteAccountMutation();
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            label="Delete my account"
            isBusy={deleteAccount.isPending}
            onPress={deleteAccount.mutate}
          />
        </>
      }
    >
      <Text role="heading" variant="heading">
        This cannot be undone
      </Text>
      {role === 'patient' && (
        <Banner
          icon="credit-card"
          title="This does not cancel Avens Plus."
          message="If you pay for it, cancel separately in your app store so that you are not charged again."
        />
      )}
      <ListSection title="What happens">
        <ListRow
          icon="log-out"
          tone="primary"
          title="You are signed out"
          subtitle="Signing in again starts a new, empty account"
        />
        {CONSEQUENCES[role].map((consequence) => (
          <ListRow key={consequence.title} tone="primary" {...consequence} />
        ))}
      </ListSection>
      {role === 'patient' && <PatientPreparation />}
    </Screen>
  );
}

function PatientPreparation() {
  const platform = useSubscriptionQuery().data?.platform;
  return (
    <ListSection title="Before you go">
      {platform && <ManageSubscriptionRow platform={platform} />}
      <DownloadDataRow />
    </ListSection>
  );
}
