DROP TABLE record_accesses;
