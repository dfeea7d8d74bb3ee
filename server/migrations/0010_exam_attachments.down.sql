DROP TABLE exam_attachments;
