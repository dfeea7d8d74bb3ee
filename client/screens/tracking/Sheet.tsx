import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

/** iOS presents a modal route as a sheet. Android's fills the window, so this draws the shape. */
export function Sheet({ children }: { children: ReactNode }) {
  const backgroundColor = useColors().heroBackground;
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const isFocused = useIsFocused();
  if (Platform.OS === 'ios') return children;
  return (
    <Column grow style={{ backgroundColor, paddingTop }}>
      {isFocused && <StatusBar style="light" />}
      <Column grow style={styles.sheet}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
