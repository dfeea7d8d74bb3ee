DROP INDEX appointments_booked_video_idx;
DROP TABLE call_announcements, call_participants;
