import type { UseMutationResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useDownloadDataMutation, useExportDiaryMutation } from '@/hooks/useAccountData';
import { useTrackingQuery } from '@/hooks/useTracking';
import { hasDiaryEntries } from '@/lib/cycle/diary';
import { useColors } from '@/theme/useColors';

import { RowError } from './RowError';

export function DownloadDataRow() {
  const downloadData = useDownloadDataMutation();
  return (
    <ExportRow
      icon="database"
      title="Download my data"
      subtitle="All that we store, as a JSON file"
      mutation={downloadData}
    />
  );
}

export function ExportDiaryRow() {
  const exportDiary = useExportDiaryMutation();
  const { data } = useTrackingQuery();
  return data && !hasDiaryEntries(data) ? (
    <ListRow icon="file-text" title="Export my diary" subtitle="Nothing logged yet" />
  ) : (
    <ExportRow
      icon="file-text"
      title="Export my diary"
      subtitle="A CSV file for any spreadsheet"
      mutation={exportDiary}
    />
  );
}

interface ExportRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  mutation: UseMutationResult<void, Error, void>;
}

function ExportRow({ mutation, ...rowProps }: ExportRowProps) {
  const colors = useColors();
  if (mutation.isPending) {
    return (
      <ListRow
        {...rowProps}
        subtitle="Preparing your file"
        trailing={<ActivityIndicator color={colors.textSecondary} aria-hidden />}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        trailing={<Icon name="share" color="textSecondary" />}
        onPress={mutation.mutate}
      />
      <RowError error={mutation.error} />
    </>
  );
}
