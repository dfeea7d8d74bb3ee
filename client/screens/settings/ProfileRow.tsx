import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useUser } from '@/hooks/useUser';

export function ProfileRow() {
  const navigation = useNavigation();
  const { displayName } = useUser();
  return (
    <ListRow
      leading={<Avatar name={displayName} tone="warning" />}
      title="Personal details"
      subtitle={displayName}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}
