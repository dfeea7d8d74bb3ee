import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { playSelectionHaptic } from '@/components/haptics';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { PAIN_DESCRIPTIONS } from '@/constants/tracking';
import { useColors } from '@/theme/useColors';

import { LogSection } from './LogSection';

const URGENT_PAIN_LEVEL = 9;
const MIN_TINT_OPACITY = 0.07;
const TINT_OPACITY_PER_LEVEL = 0.03;

interface PainPickerProps {
  value: number | null;
  /** Receives null when the selected level is pressed again. */
  onChange: (pain: number | null) => void;
}

export function PainPicker({ value, onChange }: PainPickerProps) {
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <LogSection
      title="Pain"
      accessory={
        <Text variant="caption" color="textSecondary">
          {value === null ? '0 is none, 10 is the worst' : `${value} · ${PAIN_DESCRIPTIONS[value]}`}
        </Text>
      }
    >
      <Row wrap justify="center" role="radiogroup" aria-label="Pain" style={styles.levels}>
        {PAIN_DESCRIPTIONS.map((description, level) => {
          const isSelected = level === value;
          const opacity = MIN_TINT_OPACITY + level * TINT_OPACITY_PER_LEVEL;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-label={`Pain ${level}: ${description}`}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(isSelected ? null : level);
              }}
              style={styles.level}
            >
              <View
                style={[
                  styles.fill,
                  isSelected
                    ? { backgroundColor: colors.text }
                    : { backgroundColor: colors.chart, opacity },
                ]}
              />
              <Text
                weight="medium"
                color={isSelected ? 'surface' : 'text'}
                maxFontSizeMultiplier={1.6}
              >
                {level}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {value !== null && value >= URGENT_PAIN_LEVEL && (
        <Banner
          tone="neutral"
          icon="life-buoy"
          message="Pain this strong can need urgent care."
          action={{
            label: 'See when to get help',
            onPress: () => navigation.navigate('UrgentCare'),
          }}
        />
      )}
    </LogSection>
  );
}

const styles = StyleSheet.create({
  levels: { rowGap: SPACING.sm, marginHorizontal: -3 },
  level: {
    width: '16.6%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 3, right: 3, borderRadius: RADII.pill },
});
