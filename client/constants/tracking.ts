import type {
  ActivityImpact,
  Flow,
  PainLocation,
  Symptom,
  TreatmentSchedule,
} from '@/services/api/generated';

/** The key order of each label record is its display order. */
function listKeys<Key extends string>(labels: Record<Key, string>): readonly Key[] {
  return Object.keys(labels) as Key[];
}

export const FLOW_LABELS: Record<Flow, string> = {
  none: 'None',
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};
export const FLOWS = listKeys(FLOW_LABELS);

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  cramps: 'Cramps',
  fatigue: 'Fatigue',
  bloating: 'Bloating',
  nausea: 'Nausea',
  spotting: 'Spotting',
  headache: 'Headache',
  painful_bowel_movements: 'Painful bowel movements',
  diarrhoea: 'Diarrhoea',
  constipation: 'Constipation',
  blood_in_stool: 'Blood in stool',
  painful_urination: 'Painful urination',
  frequent_urination: 'Frequent urination',
  blood_in_urine: 'Blood in urine',
  pain_during_sex: 'Pain during sex',
  low_mood: 'Low mood',
  anxiety: 'Anxiety',
  poor_sleep: 'Poor sleep',
  tender_breasts: 'Tender breasts',
  dizziness: 'Dizziness',
};
export const SYMPTOMS = listKeys(SYMPTOM_LABELS);

export const PAIN_LOCATION_LABELS: Record<PainLocation, string> = {
  pelvis: 'Pelvis',
  lower_back: 'Lower back',
  legs: 'Legs',
  abdomen: 'Abdomen',
  left_side: 'Left side',
  right_side: 'Right side',
  rectum: 'Rectum',
  chest_or_shoulder: 'Chest or shoulder',
};
export const PAIN_LOCATIONS = listKeys(PAIN_LOCATION_LABELS);

export const ACTIVITY_IMPACT_LABELS: Record<ActivityImpact, string> = {
  none: 'None',
  limited: 'Slowed me',
  missed: 'Missed plans',
};
export const ACTIVITY_IMPACTS = listKeys(ACTIVITY_IMPACT_LABELS);

export const TREATMENT_SCHEDULE_LABELS: Record<TreatmentSchedule, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  as_needed: 'As needed',
};
export const TREATMENT_SCHEDULES = listKeys(TREATMENT_SCHEDULE_LABELS);

/** Indexed by pain level, 0 to 10. */
export const PAIN_DESCRIPTIONS: readonly string[] = [
  'No pain',
  'Barely noticeable',
  'Mild, easy to ignore',
  'Noticeable at times',
  'Distracting, but I carry on',
  'Hard to ignore',
  'Hard to concentrate',
  'Hard to do anything else',
  'I have to stop and lie down',
  'Hard to move or talk',
  'The worst I can imagine',
];
