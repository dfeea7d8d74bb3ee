import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/SwitchRow';
import { useAccountLock, useLockAvailabilityQuery } from '@/hooks/useAccountLock';

import { RowError } from './RowError';

export function AppLockRow() {
  const lock = useAccountLock();
  const isEnabled = useStore(lock.store, (state) => state.isEnabled);
  const isUnavailable = useLockAvailabilityQuery().data === false;
  const setEnabled = useMutation({ mutationFn: lock.setEnabled });
  return (
    <>
      <SwitchRow
        icon="lock"
        tone="success"
        title="App lock"
        subtitle={
          isUnavailable ? 'Set a passcode on your phone first' : 'Face, fingerprint or passcode'
        }
        value={setEnabled.isPending ? setEnabled.variables : isEnabled}
        isDisabled={setEnabled.isPending || (isUnavailable && !isEnabled)}
        onChange={(value) => setEnabled.mutate(value)}
      />
      <RowError error={setEnabled.error} />
    </>
  );
}
