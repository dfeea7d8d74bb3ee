import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disc } from '@/components/Disc';
import type { IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING, type Tone } from '@/constants/theme';
import { useIsEntitled } from '@/hooks/useSubscription';
import { PREMIUM_STEP_ID, type StepId, type StepStatus } from '@/lib/journey/buildJourney';

import { STEP_TEXTS } from './stepTexts';

const STATUS_STYLES: Record<StepStatus, { label: string; tone: Tone; icon?: IconName }> = {
  locked: { label: 'Locked', tone: 'neutral', icon: 'lock' },
  available: { label: 'Available', tone: 'warning' },
  inProgress: { label: 'In progress', tone: 'primary' },
  done: { label: 'Done', tone: 'success', icon: 'check' },
};

interface StepCardProps {
  stepId: StepId;
  stepNumber: number;
  status: StepStatus;
  onPress: () => void;
}

export function StepCard({ stepId, stepNumber, status, onPress }: StepCardProps) {
  const { title, lockReason } = STEP_TEXTS[stepId];
  const { label, tone, icon } = STATUS_STYLES[status];
  const isCompact = useIsCompact();
  const isEntitled = useIsEntitled();
  const isLocked = status === 'locked';
  const needsSubscription = stepId === PREMIUM_STEP_ID && status !== 'done' && !isEntitled;
  const requirement = isLocked || needsSubscription ? lockReason : undefined;
  return (
    <Touchable role="button" disabled={isLocked} onPress={onPress}>
      <Card style={{ paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md }}>
        <ListRow
          isDense
          leading={<Disc icon={icon} text={String(stepNumber)} tone={tone} size={36} />}
          title={title}
          subtitle={requirement ?? (isCompact ? label : undefined)}
          tag={isCompact ? undefined : { label, tone }}
        />
      </Card>
    </Touchable>
  );
}

export function NextStepCard({ stepId, stepNumber, status, onPress }: StepCardProps) {
  const { title, available, inProgress = available } = STEP_TEXTS[stepId];
  const isInProgress = status === 'inProgress';
  const { description, actionLabel } = isInProgress ? inProgress : available;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Disc text={String(stepNumber)} tone="accent" />
        <Column grow accessible>
          <Text variant="overline" color="textSecondary">
            {isInProgress ? 'In progress' : 'Next step'}
          </Text>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Column>
      </Row>
      <Button label={actionLabel} onPress={onPress} />
    </Card>
  );
}
