import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ExamCard } from '@/components/care/ExamCard';
import { NoteCard } from '@/components/care/NoteCard';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useDeleteExamMutation, useExamsQuery } from '@/hooks/useExams';
import { useServices } from '@/hooks/useServices';
import { selectById } from '@/lib/query/selectById';
import type { ScreenProps } from '@/navigation/types';

import { AttachmentCard } from './AttachmentCard';
import { ExamGuide } from './ExamGuide';

export function ExamScreen({ navigation, route }: ScreenProps<'Exam'>) {
  const { examId } = route.params;
  const examQuery = selectById(useExamsQuery(), examId);
  return (
    <ScreenQueryBoundary query={examQuery} skeleton={[184, 76, 280]}>
      {(exam) => (
        <Screen
          onRefresh={examQuery.refetch}
          footer={
            <Button
              icon="edit-2"
              label="Edit exam"
              onPress={() => navigation.navigate('ExamForm', { examId })}
            />
          }
        >
          <ExamCard exam={exam} />
          {exam.resultNote ? <NoteCard title="Result" text={exam.resultNote} /> : null}
          <AttachmentCard exam={exam} />
          <ExamGuide exam={exam} />
          <DeleteExamButton examId={examId} />
        </Screen>
      )}
    </ScreenQueryBoundary>
  );
}

function DeleteExamButton({ examId }: { examId: string }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const deleteMutation = useDeleteExamMutation(examId, () => {
    if (navigation.isFocused()) navigation.goBack();
  });

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this exam?',
      message: 'Its result and report are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <>
      <ErrorBanner error={deleteMutation.error} />
      <Button
        variant="destructive"
        size="small"
        icon="trash-2"
        label="Delete exam"
        isBusy={deleteMutation.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
