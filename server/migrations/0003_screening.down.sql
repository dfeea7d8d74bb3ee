-- The content_editor role stays: other databases of the cluster may use it.
DROP TABLE advice_items, submissions, questionnaire_versions;
DROP FUNCTION reject_published_change, validate_questionnaire_version, validate_question, has_text;
