import { ActivityIndicator } from 'react-native';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import {
  useAddAttachmentMutation,
  useDeleteAttachmentMutation,
  useOpenAttachmentMutation,
} from '@/hooks/useExams';
import { useServices } from '@/hooks/useServices';
import { getErrorCode } from '@/lib/errors/AppError';
import { formatFileSize } from '@/lib/text/formatFileSize';
import type { Attachment, Exam } from '@/services/api/generated';
import { AttachmentSchema } from '@/services/api/generated/schemas.gen';
import { useColors } from '@/theme/useColors';

const MAX_SIZE_TEXT = formatFileSize(AttachmentSchema.properties.sizeBytes.maximum);

export function AttachmentCard({ exam: { id, attachment } }: { exam: Exam }) {
  return attachment ? (
    <SavedAttachment examId={id} attachment={attachment} />
  ) : (
    <AttachmentPicker examId={id} />
  );
}

function AttachmentPicker({ examId }: { examId: string }) {
  const colors = useColors();
  const addMutation = useAddAttachmentMutation(examId);
  return (
    <>
      <ListCard>
        {addMutation.isPending ? (
          <ListRow
            icon="upload"
            title="Attaching your report"
            subtitle="Keep Avens open for a moment"
            trailing={<ActivityIndicator color={colors.chart} aria-hidden />}
          />
        ) : (
          <ListRow
            icon="paperclip"
            title="Attach the report"
            subtitle={`PDF, JPEG or PNG, up to ${MAX_SIZE_TEXT}`}
            onPress={() => addMutation.mutate()}
          />
        )}
      </ListCard>
      {getErrorCode(addMutation.error) === 'body_too_large' ? (
        <Banner
          tone="primary"
          icon="alert-circle"
          message={`That file is over ${MAX_SIZE_TEXT}, or your reports have filled their space. Choose a smaller file or remove another report.`}
        />
      ) : (
        <ErrorBanner error={addMutation.error} />
      )}
    </>
  );
}

function SavedAttachment({ examId, attachment }: { examId: string; attachment: Attachment }) {
  const { dialogs } = useServices();
  const openMutation = useOpenAttachmentMutation();
  const deleteMutation = useDeleteAttachmentMutation(examId);

  function openAttachment() {
    deleteMutation.reset();
    openMutation.mutate({ examId, attachment });
  }

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Remove this report?',
      message: 'You and your midwife will no longer be able to open it in Avens.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <Card>
      <ListRow
        isDense
        icon={attachment.mediaType === 'application/pdf' ? 'file-text' : 'image'}
        tone="success"
        title={attachment.fileName}
        subtitle={`Report · ${formatFileSize(attachment.sizeBytes)}`}
      />
      <ErrorBanner error={deleteMutation.error ?? openMutation.error} />
      <Row wrap gap="sm">
        <Button
          variant="secondary"
          size="small"
          label="Open report"
          isBusy={openMutation.isPending}
          isDisabled={deleteMutation.isPending}
          style={{ flexGrow: 1 }}
          onPress={openAttachment}
        />
        <Button
          variant="plain"
          size="small"
          label="Remove"
          accessibilityLabel="Remove report"
          isBusy={deleteMutation.isPending}
          style={{ flexGrow: 1 }}
          onPress={() => void confirmRemoval()}
        />
      </Row>
    </Card>
  );
}
