import { ChartCard } from '@/components/charts/ChartCard';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { AnswerDetail } from '@/services/api/generated';

export function CoreSymptomsCard({ answers }: { answers: AnswerDetail[] }) {
  return (
    <ChartCard
      title="Core symptoms reported"
      footnote={
        answers.length === 0
          ? 'None in these answers. That does not rule out endometriosis.'
          : undefined
      }
    >
      {answers.map(({ questionId, topic, answer, flag }) => {
        const isWarning = flag === 'warning';
        return (
          <Row key={questionId} accessible gap="md">
            <Icon
              name={isWarning ? 'alert-triangle' : 'flag'}
              size={18}
              color={isWarning ? 'primary' : 'chart'}
            />
            <Column grow>
              <Text weight="medium">{topic}</Text>
              <Text variant="caption" color={isWarning ? 'primary' : 'textSecondary'}>
                {isWarning ? `${answer} · Needs a prompt appointment` : answer}
              </Text>
            </Column>
          </Row>
        );
      })}
    </ChartCard>
  );
}
