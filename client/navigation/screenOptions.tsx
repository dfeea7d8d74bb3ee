import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { IconButton } from '@/components/IconButton';
import { FONTS } from '@/constants/theme';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.semibold, fontSize: 16 },
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
};

/** For a task that is left with a cross instead of a back arrow. */
export const CLOSABLE_OPTIONS: NativeStackNavigationOptions = {
  headerLeft: () => <CloseButton />,
};

function CloseButton() {
  const navigation = useNavigation();
  return <IconButton icon="x" label="Close" onPress={navigation.goBack} />;
}
