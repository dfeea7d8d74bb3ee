import type { Answers, Question, QuestionOption } from '@/services/api/generated';

export function findChosenOption(question: Question, answers: Answers): QuestionOption | undefined {
  return question.options.find(({ id }) => id === answers[question.id]);
}

/** Equals `questions.length` when every question is answered. */
export function findFirstUnansweredIndex(questions: Question[], answers: Answers): number {
  const index = questions.findIndex((question) => !findChosenOption(question, answers));
  return index === -1 ? questions.length : index;
}

/** Drops answers given on another version, which a draft merged across devices can hold. */
export function selectValidAnswers(questions: Question[], answers: Answers): Answers {
  return Object.fromEntries(
    questions.flatMap((question) => {
      const option = findChosenOption(question, answers);
      return option ? [[question.id, option.id]] : [];
    }),
  );
}
