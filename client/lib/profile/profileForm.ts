import { AppError } from '@/lib/errors/AppError';
import type { ProfileInput, User } from '@/services/api/generated';
import { ProfileInputSchema } from '@/services/api/generated/schemas.gen';

export interface ProfileForm {
  displayName: string;
  birthYear: string;
  country: string | undefined;
}

export function toProfileForm({
  displayName = '',
  birthYear,
  country,
}: Partial<User>): ProfileForm {
  return { displayName, birthYear: birthYear?.toString() ?? '', country };
}

/** The server checks the age; this catches a year that its schema would refuse with a vaguer code. */
export function toProfileInput(form: ProfileForm): ProfileInput {
  const birthYear = Number(form.birthYear);
  if (birthYear < ProfileInputSchema.properties.birthYear.minimum)
    throw new AppError('invalid_birth_year');
  return { ...form, birthYear, hasConsented: true };
}
