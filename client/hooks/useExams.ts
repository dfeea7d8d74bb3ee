import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import { AppError } from '@/lib/errors/AppError';
import type { Attachment, Exam, ExamInput } from '@/services/api/generated';
import { AttachmentSchema } from '@/services/api/generated/schemas.gen';

import { useServices } from './useServices';
import { useAccount } from './useSession';

export const EXAMS_QUERY_KEY = ['exams'];

/** Allows 10 MB at under 0.5 Mbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;

export function useExamsQuery() {
  const { api } = useAccount();
  return useQuery({
    queryKey: EXAMS_QUERY_KEY,
    queryFn: async () => (await api.listExams()).data.exams,
  });
}

/** Creates or replaces the exam `id`, so a retry adds no duplicate. */
export function useSaveExamMutation(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (body: ExamInput) => (await api.saveExam({ path: { id }, body })).data,
    onSuccess: (exam) => cacheExam(queryClient, exam),
  });
}

export function useDeleteExamMutation(id: string, onDeleted: () => void) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.deleteExam({ path: { id } }),
    onSuccess() {
      onDeleted();
      updateCachedExams(queryClient, (exams) => exams.filter((exam) => exam.id !== id));
    },
  });
}

/** Opens the document picker, then uploads her choice. A cancelled picker changes nothing. */
export function useAddAttachmentMutation(examId: string) {
  const { api, queryClient } = useAccount();
  const { files } = useServices();
  const { mediaType, sizeBytes } = AttachmentSchema.properties;
  return useMutation({
    async mutationFn() {
      const file = await files.pickDocument([...mediaType.enum]);
      if (!file) return;
      if (file.sizeBytes > sizeBytes.maximum) throw new AppError('body_too_large');
      const formData = new FormData();
      formData.append('file', file.formDataValue);
      const { data } = await api.saveExamAttachment({
        path: { id: examId },
        body: { file: file.formDataValue },
        // The generated serializer would encode a phone's file reference as JSON text.
        bodySerializer: () => formData,
        timeout: TRANSFER_TIMEOUT_MS,
      });
      cacheExam(queryClient, data);
    },
  });
}

export function useDeleteAttachmentMutation(examId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.deleteExamAttachment({ path: { id: examId } }),
    onSuccess: () =>
      updateCachedExams(queryClient, (exams) =>
        exams.map((exam) => (exam.id === examId ? { ...exam, attachment: undefined } : exam)),
      ),
  });
}

/** Downloads a report and passes it to a viewer, for its owner or her midwife. */
export function useOpenAttachmentMutation() {
  const { api } = useAccount();
  const { files } = useServices();
  return useMutation({
    async mutationFn({ examId, attachment }: { examId: string; attachment: Attachment }) {
      const { data } = await api
        .getExamAttachment({
          path: { id: examId },
          responseType: 'arraybuffer',
          timeout: TRANSFER_TIMEOUT_MS,
        })
        .catch((error: AppError) => {
          // With this responseType a problem body is not parsed, so only its status is known.
          throw error.status === 404 ? new AppError('not_found', { status: 404 }) : error;
        });
      // The generated type is Blob whatever the responseType.
      const bytes = new Uint8Array(data as unknown as ArrayBuffer);
      const { fileName, mediaType } = attachment;
      await files.openBytes({ fileName, mediaType, bytes });
    },
  });
}

function cacheExam(queryClient: QueryClient, savedExam: Exam): void {
  updateCachedExams(queryClient, (exams) =>
    exams.some(({ id }) => id === savedExam.id)
      ? exams.map((exam) => (exam.id === savedExam.id ? savedExam : exam))
      : [savedExam, ...exams],
  );
}

/** Applies a confirmed change before refetching, so that a failed refetch cannot hide it. */
function updateCachedExams(queryClient: QueryClient, applyChange: (exams: Exam[]) => Exam[]): void {
  queryClient.setQueryData<Exam[]>(EXAMS_QUERY_KEY, (exams) => exams && applyChange(exams));
  void queryClient.invalidateQueries({ queryKey: EXAMS_QUERY_KEY });
}
