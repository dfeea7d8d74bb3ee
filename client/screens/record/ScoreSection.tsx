import { useNavigation } from '@react-navigation/native';

import { Illustration } from '@/components/artwork/Illustration';
import { Disclaimer } from '@/components/Disclaimer';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { CardFooter } from '@/components/summary/CardFooter';
import { ScoreHeadline } from '@/components/summary/ScoreHeadline';
import { useOpenQuestionnaire } from '@/hooks/useQuestionnaire';
import type { ScreeningResult } from '@/lib/screening/results';
import { formatCount } from '@/lib/text/formatCount';

interface ScoreSectionProps {
  mainResult: ScreeningResult | undefined;
  resultCount: number;
}

export function ScoreSection({ mainResult, resultCount }: ScoreSectionProps) {
  const navigation = useNavigation();
  const openQuestionnaire = useOpenQuestionnaire();
  if (!mainResult) {
    return (
      <ListCard>
        <ListRow
          leading={<Illustration name="score" size={72} />}
          title="No scores yet"
          subtitle="Start your record with the free one-minute wellness test."
          onPress={() => openQuestionnaire('wellness')}
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <ScoreHeadline
          result={mainResult}
          onPress={() => navigation.navigate('Result', { submissionId: mainResult.id })}
        />
        {resultCount > 1 && (
          <CardFooter
            caption={formatCount(resultCount - 1, 'other score')}
            link={{
              label: 'All scores',
              icon: 'chevron-right',
              onPress: () => navigation.navigate('ResultHistory'),
            }}
          />
        )}
      </ListCard>
      <Disclaimer />
    </>
  );
}
