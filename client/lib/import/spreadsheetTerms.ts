import {
  ACTIVITY_IMPACT_LABELS,
  FLOW_LABELS,
  PAIN_LOCATION_LABELS,
  SYMPTOM_LABELS,
} from '@/constants/tracking';
import type { DayField } from '@/lib/cycle/loggedDay';

import { normalizeKey } from './csvTable';

/** Maps the normalized identifier, label and synonyms of each value to that value. */
function createLookup<Value extends string>(
  labels: Record<Value, string>,
  synonyms: Partial<Record<NoInfer<Value>, string[]>>,
): ReadonlyMap<string, Value> {
  const values = Object.keys(labels) as Value[];
  return new Map(
    values.flatMap((value) =>
      [value, labels[value], ...(synonyms[value] ?? [])].map(
        (term) => [normalizeKey(term), value] as const,
      ),
    ),
  );
}

export const FIELDS_BY_KEY = createLookup<DayField>(
  {
    flow: 'Flow',
    pain: 'Pain',
    symptoms: 'Symptoms',
    painLocations: 'Pain locations',
    activityImpact: 'Effect on your day',
    note: 'Note',
  },
  {
    flow: ['period', 'bleeding', 'period flow', 'menstrual flow', 'flow level'],
    pain: ['pain level', 'pain score', 'pain 0-10', 'pain /10'],
    symptoms: ['symptom'],
    painLocations: ['pain location', 'where does it hurt'],
    activityImpact: ['impact', 'effect', 'effect on day', 'effect on the day'],
    note: ['notes', 'comment', 'comments'],
  },
);

export const FLOWS_BY_KEY = createLookup(FLOW_LABELS, {
  none: ['no', 'n', 'false'],
  light: ['very light'],
  medium: ['moderate', 'normal'],
  heavy: ['very heavy'],
});

/** Flow cells that mark a period day without saying how heavy it was. */
export const PERIOD_MARKER_KEYS: ReadonlySet<string> = new Set(['yes', 'y', 'true', 'x']);

export const SYMPTOMS_BY_KEY = createLookup(SYMPTOM_LABELS, {
  cramps: ['cramp', 'cramping'],
  fatigue: ['tired', 'tiredness', 'exhausted'],
  bloating: ['bloated'],
  nausea: ['nauseous'],
  headache: ['headaches', 'migraine'],
  diarrhoea: ['diarrhea'],
  pain_during_sex: ['painful sex'],
  anxiety: ['anxious'],
  poor_sleep: ['insomnia'],
  tender_breasts: ['breast tenderness', 'sore breasts'],
  dizziness: ['dizzy'],
});

export const PAIN_LOCATIONS_BY_KEY = createLookup(PAIN_LOCATION_LABELS, {
  pelvis: ['pelvic'],
  legs: ['leg'],
  abdomen: ['stomach', 'belly'],
  chest_or_shoulder: ['chest', 'shoulder'],
});

export const ACTIVITY_IMPACTS_BY_KEY = createLookup(ACTIVITY_IMPACT_LABELS, {
  limited: ['slowed'],
});
