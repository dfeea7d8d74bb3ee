import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/hooks/useServices';
import type { StorePlatform } from '@/services/api/generated';

import { RowError } from './RowError';

const STORES = {
  ios: { name: 'the App Store', otherPlatform: 'android' },
  android: { name: 'Google Play', otherPlatform: 'ios' },
} satisfies Record<StorePlatform, { name: string; otherPlatform: StorePlatform }>;

/** Opens the store that bills her, or names it when this phone has the other store. */
export function ManageSubscriptionRow({ platform }: { platform: StorePlatform }) {
  const { billing } = useServices();
  const openStore = useMutation({ mutationFn: () => billing.openSubscriptionSettings() });
  const { name, otherPlatform } = STORES[platform];
  if (Platform.OS === otherPlatform) {
    return (
      <ListRow
        icon="credit-card"
        title={`Billed by ${name}`}
        subtitle="Sign in there to change or cancel it"
      />
    );
  }
  return (
    <>
      <ListRow
        icon="credit-card"
        title="Manage subscription"
        subtitle={`Change or cancel in ${name}`}
        trailing={<Icon name="arrow-up-right" color="textSecondary" />}
        onPress={openStore.mutate}
      />
      <RowError error={openStore.error} />
    </>
  );
}
