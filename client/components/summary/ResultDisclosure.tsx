import { useState } from 'react';

import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { SectionMeters } from '@/components/summary/SectionMeters';
import { RESULT_NAMES } from '@/constants/screening';
import { formatDate } from '@/lib/date/formatDate';
import type { ScreeningResult } from '@/lib/screening/results';

import { AnswerList } from './AnswerList';
import { CardFooter } from './CardFooter';
import { ResultRow } from './ResultRow';

/** A score whose section points and answers expand below it. */
export function ResultDisclosure({ result }: { result: ScreeningResult }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? 'Hide answers' : 'Show answers';
  return (
    <>
      <ListCard>
        <ResultRow result={result} />
        <CardFooter
          caption={`Version ${result.version}`}
          link={{
            label,
            accessibilityLabel: `${label}: ${RESULT_NAMES[result.kind]}, ${formatDate(result.submittedAt, 'full')}`,
            icon: isExpanded ? 'chevron-up' : 'chevron-down',
            onPress: () => setIsExpanded(!isExpanded),
          }}
        />
      </ListCard>
      {isExpanded && (
        <>
          <Card>
            <SectionMeters sections={result.sections} />
          </Card>
          <AnswerList answers={result.answerDetails} />
        </>
      )}
    </>
  );
}
