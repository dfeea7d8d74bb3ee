DROP TABLE treatment_logs, treatments, cycle_days;
DROP FUNCTION select_latest_value;
