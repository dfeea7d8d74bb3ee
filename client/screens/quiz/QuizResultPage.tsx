import { useNavigation } from '@react-navigation/native';

import { ProgressFlower } from '@/components/artwork/Flower';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompact } from '@/components/useIsCompact';
import { PETAL_ANGLES } from '@/constants/flower';
import { SPACING } from '@/constants/theme';
import { formatCount, selectNoun } from '@/lib/text/formatCount';
import type { QuizAttempt } from '@/services/api/generated';

import { BadgeList } from './BadgeList';

interface QuizResultPageProps {
  attempt: QuizAttempt;
  onRestart: () => void;
}

export function QuizResultPage({
  attempt: { correct, total, pointsEarned, newBadges },
  onRestart,
}: QuizResultPageProps) {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const pointsText =
    pointsEarned > 0 ? `${formatCount(pointsEarned, 'point')} added` : 'No new points';
  useAnnouncement(`${correct} of ${total} correct. ${pointsText}.`);
  return (
    <Screen
      footer={
        <Row wrap gap="sm">
          <Button
            variant="secondary"
            label="Play again"
            onPress={onRestart}
            style={{ flexGrow: 1 }}
          />
          <Button label="Done" onPress={navigation.goBack} style={{ flexGrow: 2 }} />
        </Row>
      }
    >
      <Card
        background="heroCard"
        align="center"
        style={!isCompact && { paddingVertical: SPACING.xxl }}
      >
        <ProgressFlower
          size={isCompact ? 56 : 112}
          filledPetalCount={Math.floor((PETAL_ANGLES.length * correct) / total)}
        />
        <Column accessible align="center">
          <Text variant="display" color="onHero">
            {correct} of {total}
          </Text>
          <Text color="onHeroSecondary" align="center">
            answered correctly
          </Text>
        </Column>
      </Card>
      <ListCard>
        <ListRow
          icon="award"
          tone="warning"
          title={pointsText}
          subtitle="Only your best attempt counts"
        />
      </ListCard>
      <BadgeList title={selectNoun(newBadges.length, 'New badge')} badges={newBadges} />
    </Screen>
  );
}
