DELETE FROM treatments WHERE is_deleted;
ALTER TABLE treatments DROP is_deleted;
