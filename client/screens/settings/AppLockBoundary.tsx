import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { AccountLockContext, useCreateAccountLock } from '@/hooks/useAccountLock';

import { LockScreen } from './LockScreen';

/**
 * Mounts `children` at the first unlock. Later locks only cover them, which preserves navigation
 * state, typed text and a running call.
 */
export function AppLockBoundary({ children }: { children: ReactNode }) {
  const lock = useCreateAccountLock();
  const { isLocked, hasUnlocked } = useStore(lock.store);
  return (
    <AccountLockContext value={lock}>
      {/* A collapsable view would reparent the native stack whenever these props change. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && (
        <WindowOverlay>
          <LockScreen />
        </WindowOverlay>
      )}
    </AccountLockContext>
  );
}

/** Draws above native modals and sheets, and confines screen readers to `children`. */
function WindowOverlay({ children }: { children: ReactNode }) {
  // On iOS, a Modal is not presented while its view controller already presents a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label="App lock screen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
