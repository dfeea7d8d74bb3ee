import { useNavigation } from '@react-navigation/native';

import { ScreenTitle } from '@/components/Heading';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';

export function RecordScreen() {
  const navigation = useNavigation();
  return (
    <Screen chrome="tabBar">
      <ScreenTitle
        title="Medical record"
        action={
          <IconButton
            icon="settings"
            label="Settings"
            background="surfaceMuted"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <ListCard>
        <ListRow
          icon="activity"
          title="Scores"
          onPress={() => navigation.navigate('ResultHistory')}
        />
      </ListCard>
    </Screen>
  );
}
