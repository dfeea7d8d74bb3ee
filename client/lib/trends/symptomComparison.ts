import type { Symptom } from '@/services/api/generated';

import type { SymptomShare } from './symptoms';

const BOWEL_AND_BLADDER_SYMPTOMS: ReadonlySet<Symptom> = new Set([
  'painful_bowel_movements',
  'diarrhoea',
  'constipation',
  'blood_in_stool',
  'painful_urination',
  'frequent_urination',
  'blood_in_urine',
]);

export interface SymptomComparison {
  symptom: Symptom;
  periodPercentage: number;
  otherPercentage: number;
}

function getDifference({ periodPercentage, otherPercentage }: SymptomComparison): number {
  return periodPercentage - otherPercentage;
}

/**
 * Separates the bowel and bladder symptoms, which a clinician checks for a cyclical pattern. Each
 * group starts with the symptom whose period share most exceeds its other share.
 */
export function compareSymptomShares(
  shares: readonly SymptomShare[],
): Record<'bowelAndBladder' | 'general', SymptomComparison[]> {
  const comparisons = shares
    .flatMap(({ symptom, periodDays, otherDays }) =>
      periodDays.hasEnoughData && otherDays.hasEnoughData
        ? {
            symptom,
            periodPercentage: periodDays.value.percentage,
            otherPercentage: otherDays.value.percentage,
          }
        : [],
    )
    .sort((first, second) => getDifference(second) - getDifference(first));
  return {
    bowelAndBladder: comparisons.filter(({ symptom }) => BOWEL_AND_BLADDER_SYMPTOMS.has(symptom)),
    general: comparisons.filter(({ symptom }) => !BOWEL_AND_BLADDER_SYMPTOMS.has(symptom)),
  };
}
