import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import type { QuizTopic } from '@/services/api/generated';

/** A topic without an icon shows the flower. */
export const TOPICS: Record<QuizTopic, { name: string; tone: Tone; icon?: IconName }> = {
  endometriosis: { name: 'Endometriosis', tone: 'warning' },
  cycle: { name: 'Your cycle', tone: 'primary', icon: 'refresh-cw' },
  fertility: { name: 'Fertility', tone: 'success', icon: 'sunrise' },
  contraception: { name: 'Contraception', tone: 'neutral', icon: 'shield' },
};
