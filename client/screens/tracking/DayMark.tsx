import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/useColors';

const MARK_LABELS = {
  period: 'Period',
  predicted: 'Predicted',
  symptoms: 'Symptoms',
  dose: 'Dose',
};

type MarkKind = keyof typeof MARK_LABELS;

/** Each kind has its own shape, so that none depends on color alone. */
export function DayMark({ kind }: { kind: MarkKind }) {
  const { primary, chart, success } = useColors();
  const stylesByKind: Record<MarkKind, ViewStyle> = {
    period: { width: 12, height: 12, backgroundColor: primary },
    predicted: {
      width: 12,
      height: 12,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: primary,
    },
    symptoms: { width: 6, height: 6, backgroundColor: chart },
    dose: { width: 11, height: 6, backgroundColor: success },
  };
  return <View style={[styles.mark, stylesByKind[kind]]} />;
}

export function DayMarkLegend() {
  return (
    <Row aria-hidden wrap justify="space-evenly" gap="xs">
      {(Object.keys(MARK_LABELS) as MarkKind[]).map((kind) => (
        <Row key={kind} gap="xs">
          <DayMark kind={kind} />
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {MARK_LABELS[kind]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: 6 },
  label: { fontSize: 12 },
});
