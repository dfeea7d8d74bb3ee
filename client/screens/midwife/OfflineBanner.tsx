import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useSync';

export function OfflineBanner() {
  return useIsOnline() ? null : (
    <Banner icon="cloud-off" title="You're offline." message="What you see may be out of date." />
  );
}
