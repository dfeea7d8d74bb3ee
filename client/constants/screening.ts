import type { Band, QuestionnaireKind } from '@/services/api/generated';

import type { Tone } from './theme';

export const DISCLAIMER = 'This is a screening aid, not a diagnosis.';
export const SCORES_DISCLAIMER = 'Scores are a screening aid, not a diagnosis.';

export const QUESTIONNAIRE_NAMES: Record<QuestionnaireKind, string> = {
  wellness: 'Wellness test',
  risk: 'Risk questionnaire',
};

export const RESULT_NAMES: Record<QuestionnaireKind, string> = {
  wellness: 'Wellness result',
  risk: 'Risk score',
};

/** A bare "High" beside "wellness" would read as good news, so that test's bands name the impact. */
export const BAND_LABELS: Record<QuestionnaireKind, Record<Band, string>> = {
  wellness: { low: 'Low impact', moderate: 'Moderate impact', high: 'High impact' },
  risk: { low: 'Low', moderate: 'Moderate', high: 'High' },
};

export const BAND_TONES: Record<Band, Tone> = {
  low: 'success',
  moderate: 'warning',
  high: 'primary',
};

export const BAND_EXPLANATIONS: Record<QuestionnaireKind, Record<Band, string>> = {
  wellness: {
    low: 'A low result does not rule out endometriosis. Ask about any pain or bleeding that worries you.',
    moderate: 'Your symptoms are affecting your life. It is worth looking more closely at why.',
    high: 'Your symptoms are taking a real toll. That is not something you have to put up with.',
  },
  risk: {
    low: 'Your answers match few of the usual signs. That does not rule out endometriosis, so ask about any pain that persists.',
    moderate:
      'Your answers match some signs of endometriosis. A professional can help you work out the cause.',
    high: 'Your answers match several signs of endometriosis. It is worth talking them through with a professional.',
  },
};
