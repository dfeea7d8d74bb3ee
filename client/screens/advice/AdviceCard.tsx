import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { AdviceItem, Band, QuestionnaireKind } from '@/services/api/generated';

interface AdviceCardProps {
  item: AdviceItem;
  kind: QuestionnaireKind;
  band: Band;
}

export function AdviceCard(props: AdviceCardProps) {
  const { links } = useServices();
  const { title, body, reviewedAt, learnMoreUrl } = props.item;
  return (
    <Card gap="sm" style={{ padding: SPACING.xl }}>
      <Text variant="overline" color="textSecondary">
        {describeReason(props)}
      </Text>
      <Text role="heading" variant="subheading" style={{ fontSize: 18, lineHeight: 25 }}>
        {title}
      </Text>
      <Text color="textSecondary">{body}</Text>
      <Row wrap gap="md" justify="space-between" style={{ marginTop: SPACING.xs }}>
        {reviewedAt ? <Tag icon="shield" tone="success" label="Committee-validated" /> : null}
        <TextLink
          label="Learn more"
          accessibilityLabel={`Learn more: ${title}`}
          icon="arrow-up-right"
          onPress={() => links.openPage(learnMoreUrl)}
        />
      </Row>
    </Card>
  );
}

function describeReason({ item, kind, band }: AdviceCardProps): string {
  const [firstTopic] = item.triggerTopics;
  if (firstTopic) return `From your answer on ${firstTopic.toLowerCase()}`;
  return kind === 'risk' ? `Because your score is ${band}` : 'Because of your wellness result';
}
