import { useMutation } from '@tanstack/react-query';
import { Switch } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/useColors';
import { useAccountLock, useLockAvailabilityQuery } from '@/hooks/useAccountLock';

import { RowError } from './RowError';

export function AppLockRow() {
  const colors = useColors();
  const lock = useAccountLock();
  const isEnabled = useStore(lock.store, (state) => state.isEnabled);
  const isUnavailable = useLockAvailabilityQuery().data === false;
  const setEnabled = useMutation({ mutationFn: lock.setEnabled });
  return (
    <>
      <ListRow
        icon="lock"
        tone="success"
        title="App lock"
        subtitle={
          isUnavailable ? 'Set a passcode on your phone first' : 'Face, fingerprint or passcode'
        }
        trailing={
          <Switch
            aria-label="App lock"
            value={setEnabled.isPending ? setEnabled.variables : isEnabled}
            disabled={setEnabled.isPending || (isUnavailable && !isEnabled)}
            onValueChange={(value) => setEnabled.mutate(value)}
            trackColor={{ false: colors.outline, true: colors.leafShade }}
            thumbColor={colors.onHero}
            ios_backgroundColor={colors.outline}
          />
        }
      />
      <RowError error={setEnabled.error} />
    </>
  );
}
