import { View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { SPACING } from '@/constants/theme';

/** Explains, under a row, why its action failed. */
export function RowError({ error }: { error: unknown }) {
  if (!error) return null;
  return (
    <View style={{ paddingBottom: SPACING.md }}>
      <ErrorBanner error={error} />
    </View>
  );
}
