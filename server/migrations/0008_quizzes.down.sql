DROP TABLE user_badges, badges, quiz_attempts, quizzes;
DROP FUNCTION are_valid_quiz_questions, is_valid_quiz_question;
