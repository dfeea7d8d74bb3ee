export const quizRoutes = <></>;
