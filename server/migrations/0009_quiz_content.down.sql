-- Content that is released, attempted or earned stays.
DELETE FROM quizzes WHERE reviewed_at IS NULL AND id NOT IN (SELECT quiz_id FROM quiz_attempts);
DELETE FROM badges WHERE id NOT IN (SELECT badge_id FROM user_badges);
