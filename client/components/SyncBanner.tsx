import { AppError } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { formatCount } from '@/lib/text/formatCount';
import type { SyncStatus } from '@/services/sync/syncEngine';

import { Banner } from './Banner';

export interface SyncBannerProps {
  status: SyncStatus;
  isOnline: boolean;
  onRetry: () => void;
  onRenew: () => void;
  onDiscard: () => void;
}

/** Renders nothing while the app is online and uploads succeed. */
export function SyncBanner({ status, isOnline, onRetry, onRenew, onDiscard }: SyncBannerProps) {
  const { pendingCount, rejection, failure, hasLostChanges } = status;
  const savedText = `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone`;

  if (hasLostChanges) {
    return (
      <Banner
        tone="primary"
        icon="alert-circle"
        title="Some recent changes could not be read."
        message="Please check your latest entries."
        action={{ label: 'Dismiss', onPress: onDiscard }}
      />
    );
  }
  if (!isOnline) {
    const message =
      pendingCount > 0
        ? `${savedText} and will sync later.`
        : 'You can still read what is on this phone.';
    return <Banner icon="cloud-off" title="You're offline." message={message} />;
  }
  if (rejection === 'subscription_required') {
    return (
      <Banner
        icon="lock"
        title="Not synced."
        message={`${savedText} and will sync when you renew.`}
        action={{ label: 'Renew Avens Plus', onPress: onRenew }}
      />
    );
  }
  if (rejection) {
    return (
      <Banner
        tone="primary"
        icon="alert-circle"
        title="A change was not synced."
        message={getErrorMessage(new AppError(rejection))}
        action={{ label: 'Discard it', onPress: onDiscard }}
      />
    );
  }
  if (failure && pendingCount > 0) {
    return (
      <Banner
        icon="cloud-off"
        title="Not synced yet."
        message={`${savedText} and will sync later.`}
        action={{ label: 'Try now', onPress: onRetry }}
      />
    );
  }
  return null;
}
