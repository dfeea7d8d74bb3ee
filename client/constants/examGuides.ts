import type { ExamType } from '@/services/api/generated';

export type ExamPhase = 'before' | 'during' | 'after';

/**
 * Model-drafted general information that no clinician has reviewed. The purpose and limits of each
 * scan follow NICE and HAS guidance.
 */
export const EXAM_GUIDES: Partial<Record<ExamType, Record<ExamPhase, string>>> = {
  ultrasound: {
    before:
      'An ultrasound is usually the first scan. The centre will tell you how to prepare. Bring your health summary and any earlier reports.',
    during:
      'A slim probe is usually placed in the vagina. You can ask to stop at any time, or to be scanned through your abdomen instead.',
    after:
      'A normal ultrasound does not rule out endometriosis. If your symptoms continue, ask what the next step is.',
  },
  mri: {
    before:
      'An MRI can look for deep endometriosis, or follow an unclear ultrasound. Tell the centre if you have an implant, could be pregnant or dislike small spaces.',
    during:
      'You lie still on a bed that slides into the scanner. It is noisy and uses no X-rays. You can speak to the staff throughout.',
    after:
      'A specialist in pelvic imaging should read the images. A normal MRI does not rule out endometriosis.',
  },
};
