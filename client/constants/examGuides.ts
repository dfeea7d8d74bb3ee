import type { ExamType } from '@/services/api/generated';

export type ExamPhase = 'before' | 'during' | 'after';

/**
 * Model-drafted general information that no clinician has reviewed. The purpose and limits of each
 * scan follow NICE NG73 (1.5.2 to 1.5.11) and HAS guidance. The practical details follow:
 * - https://www.guysandstthomas.nhs.uk/health-information/transvaginal-ultrasound-scan
 * - https://about-cancer.cancerresearchuk.org/about-cancer/tests-and-scans/transvaginal-ultrasound-scan
 * - https://www.blackpoolteachinghospitals.nhs.uk/patients/patient-leaflets/PL-483
 * - https://www.kingedwardvii.co.uk/services/diagnostic-imaging/mri-scan-patient-information
 * - https://uclh.nhs.uk/patients-and-visitors/patient-information-pages/magnetic-resonance-imaging-having-mri-scan
 */
export const EXAM_GUIDES: Partial<Record<ExamType, Record<ExamPhase, string>>> = {
  ultrasound: {
    before:
      'An ultrasound is usually the first scan. The centre will tell you how to prepare. Bring your health summary and any earlier reports.',
    during:
      'With your permission, a slim probe is placed in the vagina. You can ask for a chaperone, or to be scanned through your abdomen instead.',
    after:
      'Even a normal ultrasound does not rule out endometriosis. If your symptoms continue, ask what the next step is.',
  },
  mri: {
    before:
      'An MRI can look for deep endometriosis, or follow an unclear ultrasound. Tell the centre if you have a pacemaker or another implant, or could be pregnant.',
    during:
      'You lie still on a bed that slides into the scanner. It is noisy and uses no X-rays. The staff can see you, and you have a buzzer to call them.',
    after:
      'A specialist in pelvic imaging should read the images. Even a normal MRI does not rule out endometriosis.',
  },
};
