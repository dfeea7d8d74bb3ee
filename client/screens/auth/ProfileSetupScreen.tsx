import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenTitle } from '@/components/Heading';
import { OptionCard } from '@/components/OptionCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useIsCompact } from '@/components/useIsCompact';
import { SPACING } from '@/constants/theme';
import { useSignOutMutation } from '@/hooks/useSignOut';
import { useSaveProfileMutation } from '@/hooks/useUser';
import { findCountry } from '@/lib/profile/countries';
import { toProfileForm } from '@/lib/profile/profileForm';
import type { ScreenProps } from '@/navigation/types';

import { isFieldError, ProfileFields } from './ProfileFields';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const [form, setForm] = useState(() =>
    toProfileForm({ country: findCountry(getLocales()[0].regionCode) }),
  );
  const [hasConsented, setHasConsented] = useState(false);
  const saveProfile = useSaveProfileMutation();
  const signOut = useSignOutMutation();
  const isCompact = useIsCompact();
  const canContinue = hasConsented && form.birthYear !== '';

  return (
    <Screen
      chrome="none"
      isFooterInline={isCompact}
      footer={
        <>
          {!isFieldError(saveProfile.error) && <ErrorBanner error={saveProfile.error} />}
          {!canContinue && (
            <Text variant="caption" color="textSecondary" align="center">
              {form.birthYear
                ? 'Avens needs your consent to continue.'
                : 'Add your birth year to continue.'}
            </Text>
          )}
          <Button
            label="Continue"
            isDisabled={!canContinue}
            isBusy={saveProfile.isPending}
            onPress={() => saveProfile.mutate(form)}
          />
        </>
      }
    >
      <ScreenTitle
        title="About you"
        action={<TextLink label="Sign out" onPress={signOut.mutate} />}
      />
      <ProfileFields form={form} saveError={saveProfile.error} onChange={setForm} />
      <Card style={{ marginTop: SPACING.sm }}>
        <Text role="heading" variant="subheading">
          Your health data
        </Text>
        <Text variant="caption" color="textSecondary">
          Avens stores your answers, scores, diary, appointments and exams on its servers and,
          encrypted, on this phone. A midwife sees your summary only if you book with her, and never
          your diary notes. You can download or delete it all at any time.
        </Text>
        <TextLink
          label="Read the privacy notice"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <OptionCard
          role="checkbox"
          tone="success"
          label="I agree to Avens processing my health data"
          isSelected={hasConsented}
          onPress={() => setHasConsented(!hasConsented)}
        />
      </Card>
    </Screen>
  );
}
