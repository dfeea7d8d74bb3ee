import { useMutation, useQuery } from '@tanstack/react-query';

import type { Attachment } from '@/services/api/generated';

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

/** Downloads a report and passes it to a viewer, for its owner or her midwife. */
export function useOpenAttachmentMutation() {
  const { api } = useAccount();
  const { files } = useServices();
  return useMutation({
    async mutationFn({ examId, attachment }: { examId: string; attachment: Attachment }) {
      const { data } = await api.getExamAttachment({
        path: { id: examId },
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      // The generated type is Blob whatever the responseType.
      const bytes = new Uint8Array(data as unknown as ArrayBuffer);
      const { fileName, mediaType } = attachment;
      await files.openBytes({ fileName, mediaType, bytes });
    },
  });
}
