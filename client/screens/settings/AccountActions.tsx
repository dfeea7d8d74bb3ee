import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SPACING } from '@/constants/theme';

import { SignOutButton } from './SignOutButton';

export function AccountActions() {
  const navigation = useNavigation();
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      <SignOutButton variant="secondary" />
      <Button
        variant="destructive"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Column>
  );
}
