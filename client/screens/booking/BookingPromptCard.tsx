import { useNavigation } from '@react-navigation/native';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';

/** The Care tab's hero card while no appointment is upcoming. */
export function BookingPromptCard({ isLocked }: { isLocked: boolean }) {
  const navigation = useNavigation();
  const openQuestionnaire = useOpenQuestionnaire();
  const isCompact = useIsCompact();
  return (
    <Card background="heroCard" gap="lg" style={{ padding: SPACING.xl }}>
      <Row gap="md">
        <Column grow gap="xs">
          <Text role="heading" variant="heading" color="onHero">
            Talk to a midwife
          </Text>
          <Text color="onHeroSecondary">
            {isLocked
              ? 'Booking opens after the one-minute wellness test.'
              : 'Go through your results, by video or at a centre.'}
          </Text>
        </Column>
        {!isCompact && <Illustration name={isLocked ? 'locked' : 'call'} size={88} />}
      </Row>
      {isLocked ? (
        <Button label="Take the wellness test" onPress={() => openQuestionnaire('wellness')} />
      ) : (
        <Button label="Book a consultation" onPress={() => navigation.navigate('Booking')} />
      )}
    </Card>
  );
}
