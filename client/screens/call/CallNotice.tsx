import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';

/** The call screen outside a call. */
export function CallFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Screen
      chrome="none"
      background="heroBackground"
      header={
        <IconButton
          icon="x"
          label="Close"
          color="onHero"
          background="heroMuted"
          onPress={navigation.goBack}
        />
      }
    >
      {children}
    </Screen>
  );
}

export function CallNotice(props: ComponentProps<typeof EmptyState>) {
  useAnnouncement(props.title);
  return (
    <CallFrame>
      <EmptyState isOnHero {...props} />
    </CallFrame>
  );
}
