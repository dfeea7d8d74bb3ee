-- A deleted treatment keeps its row, so that every device learns of the deletion.
ALTER TABLE treatments ADD is_deleted boolean NOT NULL DEFAULT false;
