import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Flower } from '@/components/artwork/Flower';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/components/useIsCompact';
import { RADII, SPACING, TONES } from '@/constants/theme';
import type { Quiz } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { TOPICS } from './topics';

const MIN_TILE_WIDTH = 132;

export function TopicTile({ quiz: { id, topic, questions, bestCorrect } }: { quiz: Quiz }) {
  const navigation = useNavigation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const flexBasis = MIN_TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const { name, tone, icon } = TOPICS[topic];
  const progressText =
    bestCorrect === undefined ? 'Not tried yet' : `Best ${bestCorrect} of ${questions.length}`;
  return (
    <Touchable
      role="button"
      aria-label={`${name}, ${progressText}`}
      onPress={() => navigation.navigate('Quiz', { quizId: id })}
      style={[styles.tile, { flexBasis, backgroundColor: colors.surface }]}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.artwork, { backgroundColor: colors[TONES[tone].background] }]}
      >
        {icon ? <Icon name={icon} size={44} color={TONES[tone].icon} /> : <Flower size={64} />}
      </Column>
      <Column gap="sm" style={[styles.details, isCompact && { paddingHorizontal: 2 }]}>
        <Column>
          <Text variant="subheading" style={isCompact && { fontSize: 14 }}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {progressText}
          </Text>
        </Column>
        <ProgressBar value={bestCorrect ?? 0} maxValue={questions.length} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: SPACING.sm, borderRadius: RADII.card },
  artwork: { height: 96, borderRadius: RADII.tile },
  details: { padding: SPACING.sm },
});
