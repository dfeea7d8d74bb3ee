import type { Submission, Timestamp } from '@/services/api/generated';

/** A submission whose status is submitted; the contract then sends every field. */
export type ScreeningResult = Required<Submission>;

/** The latest risk result, else the latest wellness result. `results` is newest first. */
export function findMainResult(results: ScreeningResult[]): ScreeningResult | undefined {
  return results.find(({ kind }) => kind === 'risk') ?? results[0];
}

/** Whether a score is newer than the last visit to the advice. `results` is newest first. */
export function hasUnreadAdvice(
  results: ScreeningResult[],
  adviceOpenedAt: Timestamp | undefined,
): boolean {
  const [latestResult] = results;
  if (!latestResult) return false;
  return !adviceOpenedAt || Date.parse(adviceOpenedAt) < Date.parse(latestResult.submittedAt);
}
