import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useFormExit } from '@/hooks/useFormExit';
import { useSaveProfileMutation, useUser } from '@/hooks/useUser';
import { type ProfileForm, toProfileForm } from '@/lib/profile/profileForm';

import { isFieldError, ProfileFields } from './ProfileFields';

export function EditProfileScreen() {
  const user = useUser();
  const [editedForm, setEditedForm] = useState<ProfileForm>();
  const form = editedForm ?? toProfileForm(user);
  const saveProfile = useSaveProfileMutation();
  useFormExit({ isDirty: editedForm !== undefined, isSaved: saveProfile.isSuccess });

  return (
    <Screen
      footer={
        <>
          {!isFieldError(saveProfile.error) && <ErrorBanner error={saveProfile.error} />}
          <Button
            label="Save"
            isBusy={saveProfile.isPending}
            onPress={() => saveProfile.mutate(form)}
          />
        </>
      }
    >
      <ListCard>
        <ListRow icon="mail" title="You sign in with" subtitle={user.email ?? 'Apple'} />
      </ListCard>
      <ProfileFields form={form} saveError={saveProfile.error} onChange={setEditedForm} />
    </Screen>
  );
}
