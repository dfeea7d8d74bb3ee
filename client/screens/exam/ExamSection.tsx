import { useNavigation } from '@react-navigation/native';

import { Illustration } from '@/components/artwork/Illustration';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ExamCard } from '@/components/care/ExamCard';
import { SectionTitle } from '@/components/Heading';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { Exam } from '@/services/api/generated';

const PREVIEW_COUNT = 3;

export function ExamSection({ exams }: { exams: Exam[] }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title="Your exams"
        action={
          <Button
            variant="secondary"
            size="small"
            icon="plus"
            label="Add"
            accessibilityLabel="Add an exam"
            onPress={() => navigation.navigate('ExamForm')}
          />
        }
      />
      {exams.length === 0 && (
        <Card align="center" style={{ padding: SPACING.xl }}>
          <Illustration name="exams" size={112} />
          <Column gap="xs">
            <Text variant="subheading" align="center">
              No exams yet
            </Text>
            <Text color="textSecondary" align="center">
              Had an ultrasound or an MRI? Add it to keep the result in your record.
            </Text>
          </Column>
        </Card>
      )}
      {exams.slice(0, PREVIEW_COUNT).map((exam) => (
        <ExamCard
          key={exam.id}
          exam={exam}
          onPress={() => navigation.navigate('Exam', { examId: exam.id })}
        />
      ))}
      {exams.length > PREVIEW_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={`See all ${exams.length} exams`}
          onPress={() => navigation.navigate('ExamList')}
        />
      )}
    </>
  );
}
