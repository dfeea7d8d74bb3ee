import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import type { MidwifeTabParamList, PatientTabParamList } from './types';

type TabName = keyof PatientTabParamList | keyof MidwifeTabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Calendar: 'calendar',
  Care: 'heart',
  Learn: 'book-open',
  Record: 'user',
  Today: 'sun',
  Schedule: 'calendar',
  Patients: 'users',
  Account: 'user',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <Row
      role="tablist"
      style={{
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        borderTopWidth: 1,
        paddingBottom: Math.max(insets.bottom, SPACING.sm),
      }}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.surfaceMuted : colors.surface },
              ]}
            >
              <Icon name={TAB_ICONS[name as TabName]} color={color} />
            </View>
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  label: { fontSize: 11, lineHeight: 16 },
});
