import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { useUser } from '@/hooks/useUser';

import { SignOutButton } from './SignOutButton';

export function AccountActions() {
  const navigation = useNavigation();
  const { email } = useUser();
  return (
    <Column gap="sm" style={{ marginTop: SPACING.sm }}>
      {email ? (
        <Text variant="caption" color="textSecondary" align="center">
          Signed in as {email}
        </Text>
      ) : null}
      <SignOutButton variant="secondary" />
      <Button
        variant="destructive"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Column>
  );
}
