ALTER TABLE appointments DROP cancelled_at;
