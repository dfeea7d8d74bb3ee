DROP FUNCTION build_referral_json, build_patient_json, can_read_patient;
DROP TABLE booking_notices, exams, referrals, appointments, slots, centres;
