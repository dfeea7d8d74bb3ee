CREATE TABLE exam_attachments (
    exam_id    uuid PRIMARY KEY REFERENCES exams ON DELETE CASCADE,
    file_name  text NOT NULL CHECK (octet_length(file_name) BETWEEN 1 AND 255),
    media_type text NOT NULL CHECK (media_type IN ('application/pdf', 'image/jpeg', 'image/png')),
    content    bytea NOT NULL CHECK (octet_length(content) <= 10485760)
);
-- All three formats are already compressed.
ALTER TABLE exam_attachments ALTER content SET STORAGE EXTERNAL;
