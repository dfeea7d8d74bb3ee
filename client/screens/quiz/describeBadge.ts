import { formatCount } from '@/lib/text/formatCount';
import type { BadgeRule } from '@/services/api/generated';

/** Derived from the rule, so that the text stays true when an editor changes `minimum`. */
export function describeBadge({ metric, minimum }: BadgeRule): {
  name: string;
  requirement: string;
} {
  switch (metric) {
    case 'attempt_count':
      return minimum === 1
        ? { name: 'First step', requirement: 'Finish your first quiz' }
        : { name: 'Keen learner', requirement: `Finish ${minimum} quizzes` };
    case 'topic_count':
      return { name: 'Explorer', requirement: `Try ${formatCount(minimum, 'topic')}` };
    case 'best_percent':
      return minimum === 100
        ? { name: 'Full marks', requirement: 'Score 100% on a quiz' }
        : { name: 'High score', requirement: `Score at least ${minimum}% on a quiz` };
  }
}
