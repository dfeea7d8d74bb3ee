import type { StepId } from '@/lib/journey/buildJourney';

interface StepPrompt {
  description: string;
  actionLabel: string;
}

interface StepText {
  title: string;
  available: StepPrompt;
  inProgress?: StepPrompt;
  lockReason?: string;
}

export const STEP_TEXTS: Record<StepId, StepText> = {
  wellness: {
    title: 'Wellness test',
    available: {
      description: 'A free, one-minute symptom check.',
      actionLabel: 'Start the test',
    },
    inProgress: { description: 'Your answers so far are saved.', actionLabel: 'Continue the test' },
  },
  risk: {
    title: 'Risk score',
    available: {
      description: 'See how your symptoms compare with the signs of endometriosis.',
      actionLabel: 'Get your risk score',
    },
    inProgress: {
      description: 'Your answers so far are saved.',
      actionLabel: 'Continue the questionnaire',
    },
    lockReason: 'With Avens Plus',
  },
  consultation: {
    title: 'Talk to a midwife',
    available: {
      description: '30 minutes, by video or at a centre.',
      actionLabel: 'Book a consultation',
    },
    inProgress: {
      description: 'Your consultation is booked.',
      actionLabel: 'See your appointment',
    },
    lockReason: 'After your first result',
  },
  exams: {
    title: 'Imaging exams',
    available: {
      description: 'Keep scans and their results together.',
      actionLabel: 'Go to your exams',
    },
    inProgress: { description: 'You have an exam planned.', actionLabel: 'See your exams' },
    lockReason: 'After your consultation',
  },
  advice: {
    title: 'Your advice',
    available: { description: 'Chosen for your latest answers.', actionLabel: 'Read your advice' },
    lockReason: 'After your first result',
  },
};
