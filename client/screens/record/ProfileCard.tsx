import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useIsEntitled } from '@/hooks/useSubscription';
import { useUser } from '@/hooks/useUser';
import { getCountryName } from '@/lib/profile/countries';

export function ProfileCard() {
  const navigation = useNavigation();
  const { displayName, birthYear, country } = useUser();
  const isEntitled = useIsEntitled();
  return (
    <Card>
      <ListRow
        isDense
        leading={<Avatar name={displayName} tone="warning" />}
        title={displayName || 'Personal details'}
        subtitle={country ? `Born ${birthYear} · ${getCountryName(country)}` : `Born ${birthYear}`}
        tag={isEntitled ? { label: 'Plus', tone: 'success' } : undefined}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button icon="share" label="Export PDF" onPress={() => navigation.navigate('ExportPdf')} />
    </Card>
  );
}
