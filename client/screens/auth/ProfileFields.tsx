import { Column } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { getErrorCode } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { ProfileForm } from '@/lib/profile/profileForm';
import { ProfileInputSchema } from '@/services/api/generated/schemas.gen';

import { CountryField } from './CountryField';

interface ProfileFieldsProps {
  form: ProfileForm;
  saveError: unknown;
  onChange: (form: ProfileForm) => void;
}

/** Whether ProfileFields shows `saveError` beside a field. */
export function isFieldError(saveError: unknown): boolean {
  return getErrorCode(saveError) === 'invalid_birth_year';
}

export function ProfileFields({ form, saveError, onChange }: ProfileFieldsProps) {
  return (
    <Column gap="lg">
      <TextField
        label="Name"
        placeholder="What should we call you?"
        icon="user"
        value={form.displayName}
        onChangeText={(displayName) => onChange({ ...form, displayName })}
        maxLength={ProfileInputSchema.properties.displayName.maxLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        label="Birth year"
        placeholder="For example, 1997"
        icon="gift"
        value={form.birthYear}
        error={isFieldError(saveError) ? getErrorMessage(saveError) : undefined}
        onChangeText={(text) =>
          onChange({ ...form, birthYear: text.replace(/\D/g, '').slice(0, 4) })
        }
        inputMode="numeric"
      />
      <CountryField country={form.country} onChange={(country) => onChange({ ...form, country })} />
    </Column>
  );
}
