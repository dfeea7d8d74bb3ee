import { type AppErrorCode, getErrorCode } from './AppError';

const MESSAGES: Record<AppErrorCode, string> = {
  offline: "You're offline. Check your connection and try again.",
  timeout: 'This is taking too long. Please try again.',
  storage_failed: 'This could not be saved on your phone. Free up some space and try again.',
  internal_error: 'Something went wrong. Please try again.',
  service_unavailable: 'Avens is unavailable right now. Please try again in a moment.',
  rate_limited: 'Too many tries for now. Wait a little, then try again.',
  invalid_request: 'Some of this could not be saved. Check what you entered and try again.',
  invalid_value: 'Some of this could not be saved. Check what you entered and try again.',
  body_too_large: 'This is too large to send.',
  not_found: 'This is no longer available.',
  id_conflict: 'This was already saved with different details. Go back and start again.',
  content_unavailable: 'Our clinical team has not released this yet. Please check back soon.',

  invalid_email: 'Enter an email address like name@example.com.',
  invalid_code: 'That code is not right. Check the email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  mail_unavailable: 'We could not send the email. Please try again in a minute.',
  invalid_identity_token: 'Apple could not confirm it was you. Try again, or use your email.',
  invalid_birth_year: 'Avens is for people aged 13 to 100. Check your birth year.',
  invalid_session: 'You were signed out. Sign in again to carry on where you left off.',
  consent_required: 'Finish setting up your profile first.',
  role_required: 'This is not available for your account.',

  subscription_required: 'This needs Avens Plus.',
  purchase_refused: 'The store could not complete this. Check your store account and try again.',
  purchase_pending: 'Your payment is waiting for approval. Avens Plus starts once it goes through.',
  purchase_in_use:
    'This subscription belongs to another Avens account. Sign in to that one to use it.',
  invalid_receipt: 'We could not confirm this purchase with the store.',
  store_unavailable:
    'We could not reach the store. If you have paid, tap Restore in a few minutes.',

  invalid_answers: 'An answer is missing. Check your answers and try again.',
  future_date: 'You cannot log a day that has not happened yet.',
  unsupported_file_type: 'Choose a PDF, JPEG or PNG file.',

  score_required: 'Take the one-minute wellness test before you book.',
  slot_taken: 'Slot just taken. Please choose another time.',
  slot_in_past: 'That time has already passed.',
  slot_overlap: 'One of these times overlaps a slot you already have.',
  slot_not_open: 'Someone has just booked this slot.',
  appointment_limit_reached: 'You already have two upcoming appointments.',
  appointment_overlap: 'You already have an appointment at that time.',
  appointment_not_booked: 'This appointment is no longer booked.',
  appointment_not_started: 'This appointment has not started yet.',
  cancel_deadline_passed: 'Appointments cannot be changed in the last 24 hours before they start.',
  invalid_status_change: 'This appointment can no longer be changed in that way.',
  call_not_open: 'The call is open from 10 minutes before the start until an hour after it.',
};

export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES[getErrorCode(error)] ?? MESSAGES.internal_error;
}
