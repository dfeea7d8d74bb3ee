import { Banner, ErrorBanner } from '@/components/Banner';

/** For a screen's footer while a report download is pending, or once it has failed with `error`. */
export function ReportStatusBanner({ error }: { error: unknown }) {
  return error ? (
    <ErrorBanner error={error} />
  ) : (
    <Banner tone="neutral" icon="download" message="Opening the report…" />
  );
}
