import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Disc } from '@/components/Disc';
import { SectionTitle } from '@/components/Heading';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { EXAM_GUIDES, type ExamPhase } from '@/constants/examGuides';
import type { Exam } from '@/services/api/generated';

const PHASES: { phase: ExamPhase; title: string }[] = [
  { phase: 'before', title: 'Before' },
  { phase: 'during', title: 'During the scan' },
  { phase: 'after', title: 'Afterwards' },
];

/** The whole guide for a planned scan, and only its last part once the scan is done. */
export function ExamGuide({ exam }: { exam: Exam }) {
  const guide = EXAM_GUIDES[exam.type];
  if (!guide) return null;
  if (exam.status !== 'planned') return <Banner tone="neutral" message={guide.after} />;
  return (
    <>
      <SectionTitle title="What to expect" />
      <Card gap="lg">
        {PHASES.map(({ phase, title }, index) => (
          <Row key={phase} gap="md" align="flex-start">
            <Disc size={32} text={String(index + 1)} />
            <Column grow>
              <Text weight="semibold">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {guide[phase]}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        This is general information. Follow the instructions from your imaging centre.
      </Text>
    </>
  );
}
