-- Released content stays: submissions refer to it.
DELETE FROM advice_items WHERE reviewed_at IS NULL;
DELETE FROM questionnaire_versions WHERE version = 1 AND NOT published;
