import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';

import { AppLockRow } from './AppLockRow';

/** The privacy rows of every role, around the role's own `children`. */
export function PrivacyGroup({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <ListSection title="Privacy">
      <AppLockRow />
      {children}
      <ListRow
        icon="shield"
        tone="success"
        title="Privacy notice"
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </ListSection>
  );
}
