import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { useSessionManager } from '@/hooks/useSession';

export function StorageErrorScreen() {
  const { dialogs } = useServices();
  const { restoreSession, eraseSession } = useSessionManager();

  async function resetDevice() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Reset Avens on this phone?',
      message:
        'Everything that has synced comes back when you sign in. Changes that had not synced are lost.',
      confirmLabel: 'Reset',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await eraseSession();
  }

  return (
    <Screen chrome="none">
      <EmptyState
        illustration="locked"
        title="Avens could not open your data"
        message="Nothing has been changed. Unlocking or restarting your phone usually fixes this."
        action={{ label: 'Try again', onPress: restoreSession }}
      >
        <Button variant="plain" label="Reset and sign in again" onPress={resetDevice} />
      </EmptyState>
    </Screen>
  );
}
